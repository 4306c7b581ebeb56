import { createEventChannel } from '../eventChannel';

it('replays queued events to the first handler only', () => {
  const channel = createEventChannel<number>();
  const [first, second] = [jest.fn(), jest.fn()];
  channel.emit(1);

  channel.subscribe(first);
  channel.subscribe(second);
  channel.emit(2);

  expect(first.mock.calls).toEqual([[1], [2]]);
  expect(second.mock.calls).toEqual([[2]]);
});

it('stops calling a handler that unsubscribed', () => {
  const channel = createEventChannel<number>();
  const handler = jest.fn();

  channel.subscribe(handler)();
  channel.emit(1);

  expect(handler).not.toHaveBeenCalled();
});
