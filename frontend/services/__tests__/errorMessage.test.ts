import { ApiError } from '@lintel/api-client';

import { getErrorMessage } from '../errorMessage';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

test("translates the code and hides the server's message", () => {
  const error = new ApiError(403, 'holder_only', {}, 'membership.role must be holder');

  expect(getErrorMessage(error)).toBe('Only the account holder can do that.');
});

test('shows the generic message for a code from a newer server', () => {
  expect(getErrorMessage('future_code')).toBe(GENERIC_MESSAGE);
});

test('shows the generic message for a programming error', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(GENERIC_MESSAGE);
});
