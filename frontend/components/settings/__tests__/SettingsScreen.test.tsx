import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '../../../stores/preferences';
import { useSessionStore } from '../../../stores/session';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { createStubLocation } from '../../../testing/stubAdapters';
import { router } from '../../../testing/stubRouter';
import { SettingsScreen } from '../SettingsScreen';

const PANEL_SWITCH = 'Show my name at Cedar Court, Unit 4B';
const UNAVAILABLE_MESSAGE = /Lintel is unavailable/;

async function saveField(rowName: string | RegExp, label: string, text: string) {
  await pressControl('button', rowName);
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('button', 'Save');
}

async function chooseOption(rowName: RegExp, optionName: string) {
  await pressControl('button', rowName);
  await pressControl('radio', optionName);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a skeleton replaces the profile while it loads', async () => {
  await renderOnFakeServer(<SettingsScreen />, { faults: [{ kind: 'hang', target: '/me' }] });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed profile offers Retry and leaves sign-out reachable', async () => {
  await renderOnFakeServer(<SettingsScreen />, { faults: [{ kind: 'fail', target: '/me' }] });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});

test('an account with no membership has the account rows and no call rows', async () => {
  await renderOnFakeServer(<SettingsScreen />, { scenario: 'unlinked' });

  await screen.findByText('sam@example.com');
  expect(screen.getByRole('button', { name: 'Delete my data' })).toBeOnTheScreen();
  expect(screen.queryByText('Do Not Disturb')).toBeNull();
});

test("offline, only the server's settings are disabled", async () => {
  const { setOnline } = await renderOnFakeServer(<SettingsScreen />);
  await screen.findByText('sam@example.com');

  await setOnline(false);

  expect(screen.getByRole('switch', { name: PANEL_SWITCH })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Appearance/ })).toBeEnabled();
});

test.each([
  [/Do Not Disturb/, '/settings/do-not-disturb'],
  [/Notification test/, '/settings/ring-test'],
  [/Signed-in phones/, '/settings/phones'],
  [/Delete my data/, '/settings/delete-data'],
])('%s opens %s', async (name, expectedPath) => {
  await renderOnFakeServer(<SettingsScreen />);

  await pressControl('button', name);

  expect(router.navigate).toHaveBeenCalledWith(expectedPath);
});

test('a new name is saved trimmed', async () => {
  const { fakeServer } = await renderOnFakeServer(<SettingsScreen />);

  await saveField(/Edit your name/, 'Name', ' Zoë Martin ');

  expect(await screen.findByText('Zoë Martin')).toBeOnTheScreen();
  expect(fakeServer.state.user.displayName).toBe('Zoë Martin');
});

test('a blank name is refused', async () => {
  await renderOnFakeServer(<SettingsScreen />);

  await saveField(/Edit your name/, 'Name', '  ');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  await renderOnFakeServer(<SettingsScreen />, { faults: [{ kind: 'fail', target: 'PATCH /me' }] });

  await saveField(/Edit your name/, 'Name', 'Zoë');

  expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoë');
});

test('French applies at once and is saved to the account', async () => {
  const { fakeServer } = await renderOnFakeServer(<SettingsScreen />);

  await chooseOption(/Language/, 'Français');

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  await waitFor(() => expect(fakeServer.state.user.locale).toBe('fr'));
});

test('a language that the server did not save says so in that language', async () => {
  await renderOnFakeServer(<SettingsScreen />, { isOffline: true });

  await chooseOption(/Language/, 'Español');

  expect(await screen.findByText(/Solo ha cambiado en este teléfono/)).toBeOnTheScreen();
});

test('the appearance is stored on the phone', async () => {
  await renderOnFakeServer(<SettingsScreen />);

  await chooseOption(/Appearance/, 'Dark');

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});

test('the panel switch saves to its membership', async () => {
  const { fakeServer } = await renderOnFakeServer(<SettingsScreen />);

  await pressControl('switch', PANEL_SWITCH);

  await waitFor(() => expect(fakeServer.state.memberships[0]?.showNameOnPanel).toBe(true));
});

test('the panel switch goes back when its save fails', async () => {
  await renderOnFakeServer(<SettingsScreen />, { faults: [{ kind: 'fail', target: 'PATCH' }] });

  await pressControl('switch', PANEL_SWITCH);

  await screen.findByText(UNAVAILABLE_MESSAGE);
  await waitFor(() => expect(screen.getByRole('switch', { name: PANEL_SWITCH })).not.toBeChecked());
});

test('a permission that was never asked is requested', async () => {
  const location = createStubLocation('undetermined');
  await renderOnFakeServer(<SettingsScreen />, { services: { location } });

  await pressControl('button', /Location/);

  expect(await location.getPermission()).toBe('granted');
});

test('a denied permission opens the system settings', async () => {
  const { services } = await renderOnFakeServer(<SettingsScreen />);

  await pressControl('button', /Location/);

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('a short password is not sent', async () => {
  const { listRequests } = await renderOnFakeServer(<SettingsScreen />);

  await saveField('Set a password', 'New password', 'too short');

  expect(screen.getByText('Use 10 to 128 characters.')).toBeOnTheScreen();
  expect(listRequests('PUT /me/password')).toEqual([]);
});

test('a typed password is cleared when its sheet closes', async () => {
  await renderOnFakeServer(<SettingsScreen />);
  await pressControl('button', 'Set a password');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a long passphrase');

  await pressControl('button', 'Close');
  await pressControl('button', 'Set a password');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue('');
});

test('a saved password turns the row into "Change password"', async () => {
  await renderOnFakeServer(<SettingsScreen />);

  await saveField('Set a password', 'New password', 'a long passphrase');

  expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
});

test('sign-out ends the session only after its confirmation', async () => {
  await renderOnFakeServer(<SettingsScreen />);

  await pressControl('button', 'Sign out');
  expect(useSessionStore.getState().status).toBe('signedIn');
  await pressControl('button', 'Sign out');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signedOut'));
});
