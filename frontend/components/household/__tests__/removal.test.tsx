import { screen, waitFor } from '@testing-library/react-native';

import type { Fault } from '../../../../dev/fake-server/createFakeServer';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { HouseholdScreen } from '../HouseholdScreen';

async function openDialog(name: string) {
  await pressControl('button', new RegExp(`Options for ${name}`));
  await pressControl('button', 'Remove from household');
}

async function renderDialog(name: string, faults: Fault[] = []) {
  const app = await renderOnFakeServer(<HouseholdScreen />, { faults });
  await openDialog(name);
  const listRevokedLabels = () =>
    app.fakeServer.state.passes
      .filter(({ status }) => status === 'revoked')
      .map(({ label }) => label);
  return { ...app, listRevokedLabels };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the dialog lists the member's live passes", async () => {
  await renderDialog('Robin');

  expect(screen.getByText('Dog walker')).toBeOnTheScreen();
  expect(screen.getByText('Birthday party')).toBeOnTheScreen();
});

test('a member without passes gets no choice about them', async () => {
  await renderDialog('Noa');

  expect(screen.getByText('Remove Noa?')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('removal keeps the passes by default', async () => {
  const { listRevokedLabels } = await renderDialog('Robin');

  await pressControl('button', 'Remove');

  await waitFor(() => expect(screen.queryByText('robin@example.com')).toBeNull());
  expect(listRevokedLabels()).toEqual([]);
});

test('removal revokes the passes when the holder chooses so', async () => {
  const { listRevokedLabels } = await renderDialog('Robin');

  await pressControl('radio', 'Revoke them');
  await pressControl('button', 'Remove and revoke');

  await screen.findByText('Robin was removed');
  expect(listRevokedLabels()).toEqual(['Dog walker', 'Birthday party']);
});

test('Cancel removes nobody', async () => {
  const { listRequests } = await renderDialog('Robin');

  await pressControl('button', 'Cancel');

  expect(listRequests('DELETE /household/member-robin')).toEqual([]);
});

test('a cancelled choice to revoke does not carry over', async () => {
  await renderDialog('Robin');
  await pressControl('radio', 'Revoke them');
  await pressControl('button', 'Cancel');

  await openDialog('Robin');

  expect(screen.getByRole('radio', { name: 'Keep them working' })).toBeChecked();
});

test('a failed removal stays in the dialog with its error', async () => {
  await renderDialog('Robin', [{ kind: 'fail', target: 'DELETE /household' }]);

  await pressControl('button', 'Remove');

  expect(await screen.findByText(/Lintel is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('Remove Robin?')).toBeOnTheScreen();
});
