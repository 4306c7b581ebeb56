import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { useSessionStore } from '../../../stores/session';
import { buildErrorResponse, buildUser, SESSION } from '../../../testing/fixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { router } from '../../../testing/stubRouter';
import type { Routes } from '../../../testing/stubServer';
import { CodeScreen } from '../CodeScreen';
import { PasswordScreen } from '../PasswordScreen';
import { RESEND_DELAY_SECONDS } from '../ResendButton';
import { WelcomeScreen } from '../WelcomeScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const EMAIL = 'sam@example.com';
const REQUEST_CODE_ROUTE = 'POST /api/v1/auth/code';
const VERIFY_ROUTE = 'POST /api/v1/auth/verify';

function renderSignedOut(element: React.ReactElement, routes: Routes = {}, email = EMAIL) {
  return renderScreen(element, {
    isSignedIn: false,
    params: { email },
    routes: {
      [REQUEST_CODE_ROUTE]: null,
      [VERIFY_ROUTE]: { token: SESSION.token, user: buildUser() },
      ...routes,
    },
  });
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const waitForSignIn = () =>
  waitFor(() => expect(useSessionStore.getState().session).toEqual(SESSION));

describe('Welcome', () => {
  const getEmailField = () => screen.getByLabelText('The e-mail you were invited with');

  test('fills in the address of an invite link', async () => {
    await renderSignedOut(<WelcomeScreen />);

    expect(getEmailField()).toHaveDisplayValue(EMAIL);
  });

  test('sends a code to the trimmed, lower-case address and opens code entry', async () => {
    const { requests } = await renderSignedOut(<WelcomeScreen />, {}, '');
    fireEvent.changeText(getEmailField(), ' Sam@Example.com ');

    pressButton('Send me a code');

    await waitFor(() =>
      expect(router.push).toHaveBeenCalledWith({ pathname: '/code', params: { email: EMAIL } }),
    );
    expect(requests[0]?.body).toEqual({ email: EMAIL, language: 'en' });
  });

  test('rejects a malformed address without a request', async () => {
    const { requests } = await renderSignedOut(<WelcomeScreen />, {}, 'sam@');

    pressButton('Send me a code');

    expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('says how long to wait when rate limited', async () => {
    const response = buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 150 });
    await renderSignedOut(<WelcomeScreen />, { [REQUEST_CODE_ROUTE]: response });

    pressButton('Send me a code');

    expect(await screen.findByText(/Try again in 3 minutes/)).toBeOnTheScreen();
  });

  test('keeps the address and explains a network failure', async () => {
    const { setOnline } = await renderSignedOut(<WelcomeScreen />);
    await setOnline(false);

    pressButton('Send me a code');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(getEmailField()).toHaveDisplayValue(EMAIL);
  });
});

describe('code entry', () => {
  const getCodeField = () => screen.getByLabelText('6-digit code');

  afterEach(() => jest.useRealTimers());

  test('signs in at the sixth digit', async () => {
    const { requests } = await renderSignedOut(<CodeScreen />);

    fireEvent.changeText(getCodeField(), '482913');

    await waitForSignIn();
    expect(requests[0]?.body).toMatchObject({ email: EMAIL, code: '482913' });
  });

  test('finds the code in pasted text', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('Valid for 10 minutes: 482 913');
    const { requests } = await renderSignedOut(<CodeScreen />);

    pressButton('Paste code');

    await waitForSignIn();
    expect(requests[0]?.body).toMatchObject({ code: '482913' });
  });

  test('spends no attempt on an incomplete code', async () => {
    const { requests } = await renderSignedOut(<CodeScreen />);
    fireEvent.changeText(getCodeField(), '482');

    pressButton('Sign in');

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('clears a wrong code and says why', async () => {
    await renderSignedOut(<CodeScreen />, {
      [VERIFY_ROUTE]: buildErrorResponse(400, 'invalid_code'),
    });

    fireEvent.changeText(getCodeField(), '000000');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(getCodeField()).toHaveDisplayValue('');
  });

  test('keeps the code after a network failure', async () => {
    const { setOnline } = await renderSignedOut(<CodeScreen />);
    await setOnline(false);

    fireEvent.changeText(getCodeField(), '482913');

    await screen.findByText(/Check your connection/);
    expect(getCodeField()).toHaveDisplayValue('482913');
  });

  test('disables resending during the countdown', async () => {
    await renderSignedOut(<CodeScreen />);

    expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();
  });

  test('resends after the countdown and restarts it', async () => {
    jest.useFakeTimers();
    const { requests } = await renderSignedOut(<CodeScreen />);
    await act(() => jest.advanceTimersByTimeAsync(RESEND_DELAY_SECONDS * 1000));

    pressButton('Send a new code');

    expect(await screen.findByRole('button', { name: /New code in/ })).toBeDisabled();
    expect(requests.map(({ path }) => path)).toEqual(['/api/v1/auth/code']);
  });
});

describe('password', () => {
  test('signs in with the password exactly as typed', async () => {
    const { requests } = await renderSignedOut(<PasswordScreen />);
    fireEvent.changeText(screen.getByLabelText('Password'), ' Correct Horse ');

    pressButton('Sign in');

    await waitForSignIn();
    expect(requests[0]?.body).toMatchObject({ email: EMAIL, password: ' Correct Horse ' });
  });

  test('is required', async () => {
    await renderSignedOut(<PasswordScreen />);

    pressButton('Sign in');

    expect(await screen.findByText('Enter your password.')).toBeOnTheScreen();
  });

  test('shows an error when it is wrong', async () => {
    const response = buildErrorResponse(400, 'invalid_credentials');
    await renderSignedOut(<PasswordScreen />, { [VERIFY_ROUTE]: response });
    fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');

    pressButton('Sign in');

    expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
  });

  test('can be revealed', async () => {
    await renderSignedOut(<PasswordScreen />);

    pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
