import { createCandidateQueue } from '../candidateQueue';

test('holds candidates until flush', () => {
  const deliverCandidate = jest.fn();

  createCandidateQueue(deliverCandidate).add('first');

  expect(deliverCandidate).not.toHaveBeenCalled();
});

test('delivers each candidate once and in order across flush', () => {
  const deliverCandidate = jest.fn();
  const queue = createCandidateQueue(deliverCandidate);

  queue.add('first');
  queue.flush();
  queue.add('second');
  queue.flush();

  expect(deliverCandidate.mock.calls).toEqual([['first'], ['second']]);
});
