import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { HouseholdScreen } from '../HouseholdScreen';

const INVITE_ROUTE = 'POST /household/invites';
const LIMIT_MESSAGE = /A household can have up to 6 members/;

async function typeEmail(email: string) {
  await pressControl('button', 'Invite');
  fireEvent.changeText(screen.getByLabelText('Their e-mail'), email);
}

async function sendInvite(email: string) {
  await typeEmail(email);
  await pressControl('button', 'Send invite');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sent invite appears in the list', async () => {
  await renderOnFakeServer(<HouseholdScreen />);

  await sendInvite('kim@example.com');

  expect(await screen.findByText('kim@example.com')).toBeOnTheScreen();
  expect(screen.getByText('5 of 6 members')).toBeOnTheScreen();
});

test('the request has the normalized address and the chosen language', async () => {
  const { listRequests } = await renderOnFakeServer(<HouseholdScreen />);
  await typeEmail(' Kim@Example.com ');

  await pressControl('radio', 'Français');
  await pressControl('button', 'Send invite');

  await screen.findByText('Invite sent to kim@example.com');
  expect(listRequests(INVITE_ROUTE).map(({ body }) => body)).toEqual([
    { membershipId: 'membership-cedar', email: 'kim@example.com', language: 'fr' },
  ]);
});

test('a malformed address is not sent', async () => {
  const { listRequests } = await renderOnFakeServer(<HouseholdScreen />);

  await sendInvite('kim@');

  expect(screen.getByLabelText('Their e-mail').props.accessibilityHint).toMatch(/e-mail/);
  expect(listRequests(INVITE_ROUTE)).toEqual([]);
});

test("a member's address is refused beside the field, and stays typed", async () => {
  await renderOnFakeServer(<HouseholdScreen />);

  await sendInvite('robin@example.com');

  expect(await screen.findByText('That person is already in your household.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('robin@example.com');
});

test('the typed address survives closing the sheet', async () => {
  await renderOnFakeServer(<HouseholdScreen />);
  await typeEmail('kim@example.com');

  await pressControl('button', 'Close');
  await pressControl('button', 'Invite');

  expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('kim@example.com');
});

test('at six members the sheet explains the limit before anything is typed', async () => {
  await renderOnFakeServer(<HouseholdScreen />, { scenario: 'full' });

  await pressControl('button', 'Invite');

  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('a seventh invite is refused with the limit', async () => {
  await renderOnFakeServer(<HouseholdScreen />, { scenario: 'full' });

  await sendInvite('max@example.com');

  expect(await screen.findByText('Invite not sent')).toBeOnTheScreen();
  expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('resending renews an expired invite', async () => {
  await renderOnFakeServer(<HouseholdScreen />);
  await pressControl('button', /Options for jo@example.com/);

  await pressControl('button', 'Resend invite');

  expect(await screen.findByText('Expires in 7 days')).toBeOnTheScreen();
});

test('resending an expired invite in a full household explains the limit', async () => {
  await renderOnFakeServer(<HouseholdScreen />, { scenario: 'full' });
  await pressControl('button', /Options for jo@example.com/);

  await pressControl('button', 'Resend invite');

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('a cancelled invite leaves the list', async () => {
  await renderOnFakeServer(<HouseholdScreen />);
  await pressControl('button', /Options for alex@example.com/);

  await pressControl('button', 'Cancel invite');

  await waitFor(() => expect(screen.queryByText('alex@example.com')).toBeNull());
});
