import type { Schemas } from '@lintel/api-client';
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildHistoryEntry, buildPass } from '../../../../dev/fake-server/builders';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { router } from '../../../testing/stubRouter';
import { PassScreen } from '../PassScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const WALLET_URLS = {
  appleWalletUrl: 'https://lintel.test/p/one/pass.pkpass',
  googleWalletUrl: 'https://lintel.test/p/one/google-wallet',
};

async function renderPass(
  overrides: Partial<Schemas['Pass']> = {},
  options: Parameters<typeof renderOnFakeServer>[1] = {},
) {
  const pass = buildPass('one', overrides);
  const app = await renderOnFakeServer(<PassScreen />, {
    ...options,
    params: { id: pass.id },
    state: { passes: [pass], history: [], ...options.state },
  });
  await screen.findByRole('heading', { name: pass.label });
  return app;
}

test('a label with markup, quotes and an emoji stays text', async () => {
  await renderPass({ label: '<b>Zoë</b> "=1+1" 🎉' });

  await pressControl('button', 'Revoke pass');

  expect(screen.getByText('<b>Zoë</b> "=1+1" 🎉')).toBeOnTheScreen();
  expect(screen.getByText('Revoke “<b>Zoë</b> "=1+1" 🎉”?')).toBeOnTheScreen();
});

test('a PIN is read out digit by digit', async () => {
  await renderPass({ kind: 'pin' });

  expect(screen.getByLabelText('PIN 4 8 2 9 1 3')).toHaveTextContent('482 913');
});

test('Copy PIN copies the digits without a space', async () => {
  await renderPass({ kind: 'pin' });

  await pressControl('button', 'Copy PIN');

  expect(setStringAsync).toHaveBeenCalledWith('482913');
});

test('the shared text has the unit, the PIN, the entrances and the link', async () => {
  const { services } = await renderPass({ kind: 'pin' });

  await pressControl('button', 'Share with guest');

  expect(jest.mocked(services.sharing.shareText).mock.lastCall?.[0].split('\n')).toEqual([
    'Your PIN for Cedar Court, Unit 4B: 482913',
    'Where: Main gate',
    expect.stringMatching(/^When: .+ – .+/),
    'https://lintel.test/p/one',
  ]);
});

test("the image is shared in the app's language", async () => {
  const { services } = await renderPass(
    { qrImageUrl: 'https://lintel.test/qr.png' },
    { language: 'fr' },
  );

  await pressControl('button', 'Partager l’image');

  expect(services.sharing.shareImage).toHaveBeenCalledWith('https://lintel.test/qr.png?lang=fr');
});

test("Add to Wallet opens the link of the phone's own wallet", async () => {
  const { services } = await renderPass(WALLET_URLS);

  await pressControl('button', 'Add to Apple Wallet');

  expect(services.sharing.openWallet).toHaveBeenCalledWith(`${WALLET_URLS.appleWalletUrl}?lang=en`);
});

test("the wallet button is hidden without a URL for the phone's wallet", async () => {
  await renderPass({ ...WALLET_URLS, appleWalletUrl: null });

  expect(screen.queryByRole('button', { name: /Wallet/ })).toBeNull();
});

test("the activity lists only this pass's uses", async () => {
  const history = [
    buildHistoryEntry({ id: 'a', type: 'pass', passId: 'one', entranceName: 'Side door' }),
    buildHistoryEntry({ id: 'b', type: 'pass', passId: 'other' }),
  ];

  await renderPass({}, { state: { history } });

  expect(await screen.findByTestId('history-row')).toHaveTextContent(/Side door/);
});

test('a revoked pass loses its QR code and its Share button', async () => {
  await renderPass();
  expect(screen.getByLabelText('QR code of this pass')).toBeOnTheScreen();
  await pressControl('button', 'Revoke pass');

  await pressControl('button', 'Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code of this pass')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Share with guest' })).toBeNull();
});

test('cancelling the confirmation revokes nothing', async () => {
  const { listRequests } = await renderPass();
  await pressControl('button', 'Revoke pass');

  await pressControl('button', 'Cancel');

  expect(listRequests('POST /passes/one/revoke')).toEqual([]);
});

test('a failed revocation is shown and the pass stays active', async () => {
  await renderPass({}, { faults: [{ kind: 'fail', target: 'POST /passes' }] });
  await pressControl('button', 'Revoke pass');

  await pressControl('button', 'Revoke');

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test("another member's pass names its creator and has no Revoke button", async () => {
  await renderPass({ createdBy: 'user-robin', createdByName: 'Robin', canRevoke: false });

  expect(screen.getByText('Created by Robin')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Revoke pass' })).toBeNull();
});

test('a pass whose code the server withholds says who can share it', async () => {
  await renderPass({ createdBy: 'user-robin', createdByName: 'Robin', code: null, guestUrl: null });

  expect(screen.getByText('Only Robin can show or share this pass.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Share|Copy/ })).toBeNull();
});

test('an ended pass offers to invite the guest again', async () => {
  await renderPass({ status: 'expired' });

  await pressControl('button', 'Invite again');

  expect(router.replace).toHaveBeenCalledWith('/passes/new?templateId=one');
});

test('offline, a pass can be shown and shared but not revoked', async () => {
  const { setOnline } = await renderPass();

  await setOnline(false);

  expect(screen.getByLabelText('QR code of this pass')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share with guest' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Revoke pass' })).toBeDisabled();
});

test('an unknown pass says that it is not available', async () => {
  await renderOnFakeServer(<PassScreen />, { params: { id: 'unknown' } });

  expect(await screen.findByText("This pass isn't available")).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  await renderOnFakeServer(<PassScreen />, {
    params: { id: 'pass-parents' },
    faults: [{ kind: 'fail', target: '/passes' }],
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
