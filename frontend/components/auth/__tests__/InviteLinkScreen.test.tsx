import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../testing/renderScreen';
import { router } from '../../../testing/stubRouter';
import { InviteLinkScreen } from '../InviteLinkScreen';

function openLink(email: string, isSignedIn: boolean) {
  return renderScreen(<InviteLinkScreen />, { params: { email }, isSignedIn });
}

test('passes the address to Welcome when signed out', async () => {
  await openLink('Robin@example.com', false);

  expect(router.replace).toHaveBeenCalledWith({
    pathname: '/welcome',
    params: { email: 'robin@example.com' },
  });
});

test('drops a parameter that is not an address', async () => {
  await openLink('Call 555-0100 to unlock your account', false);

  expect(router.replace).toHaveBeenCalledWith({ pathname: '/welcome', params: {} });
});

test('returns to Home when the invited account is signed in', async () => {
  await openLink('sam@example.com', true);

  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
});

test('offers to switch, without signing out, when another account is signed in', async () => {
  const { requests } = await openLink('robin@example.com', true);

  expect(await screen.findByRole('button', { name: 'Sign out and switch' })).toBeOnTheScreen();
  expect(requests.filter(({ method }) => method === 'POST')).toEqual([]);
});
