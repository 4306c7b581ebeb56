import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { usePreventRemove } from 'expo-router/react-navigation';

import { buildEntrance } from '../../../testing/fixtures';
import { pressControl, renderOnFakeServer } from '../../../testing/renderOnFakeServer';
import { navigation, router } from '../../../testing/stubRouter';
import { NewPassScreen } from '../NewPassScreen';

jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));

const DAY_MS = 86_400_000;
const BACK_ACTION = { type: 'GO_BACK' };

async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function renderForm(
  options: Parameters<typeof renderOnFakeServer>[1] = {},
  label = 'Plumber',
) {
  const app = await renderOnFakeServer(<NewPassScreen />, options);
  await typeText('Who is it for?', label);
  return {
    ...app,
    listKeys: () =>
      app.listRequests('POST /passes').map(({ headers }) => headers.get('Idempotency-Key')),
    async savePass() {
      await pressControl('button', /^Create/);
      await waitFor(() => expect(router.replace).toHaveBeenCalled());
      return app.fakeServer.state.passes[0]!;
    },
  };
}

/** Opens the row's picker, chooses a value and closes it. */
async function pickValue(title: RegExp, getValue: (props: Record<string, Date>) => number) {
  await pressControl('button', title);
  const picker = screen.getByTestId('date-time-picker');
  await act(async () => fireEvent(picker, 'change', new Date(getValue(picker.props))));
  await pressControl('button', title);
}

async function triggerBackNavigation() {
  const [isPrevented, onPrevented] = jest.mocked(usePreventRemove).mock.lastCall!;
  if (isPrevented) await act(async () => onPrevented({ data: { action: BACK_ACTION } }));
  return isPrevented;
}

test('a label and one tap create a pass and open it', async () => {
  const { savePass } = await renderForm({}, ' <b>Zoë</b> "=1+1" 🎉 ');

  const pass = await savePass();

  expect(pass).toMatchObject({
    label: '<b>Zoë</b> "=1+1" 🎉',
    kind: 'pass',
    status: 'active',
    maxUses: null,
    weekly: null,
  });
  expect(router.replace).toHaveBeenCalledWith(`/passes/${pass.id}`);
});

test('the counter counts an emoji once', async () => {
  await renderForm({}, 'Zoë 🎉');

  expect(screen.getByText('5/40')).toBeOnTheScreen();
});

test('an empty label shows its error and sends nothing', async () => {
  const { listKeys } = await renderForm({}, '');

  await pressControl('button', 'Create pass');

  expect(await screen.findByText('Say who this pass is for.')).toBeOnTheScreen();
  expect(listKeys()).toEqual([]);
});

test('an entrance without a keypad is unavailable for a PIN, with the reason', async () => {
  await renderForm({ state: { entrances: [buildEntrance({ hasKeypad: false })] } });

  await pressControl('radio', 'PIN');

  expect(screen.getByRole('checkbox', { name: 'Main gate' })).toBeDisabled();
  expect(screen.getByText('No keypad to type a PIN: Main gate.')).toBeOnTheScreen();
});

test('a use limit of 51 shows its error', async () => {
  await renderForm();
  await pressControl('button', /Use limit/);

  await typeText('Number of uses (1–50)', '51');

  expect(await screen.findByText(/Enter a number from 1 to 50/)).toBeOnTheScreen();
});

test("the picker is in the property's time zone", async () => {
  await renderForm();

  await pressControl('button', /Ends/);

  expect(screen.getByTestId('date-time-picker')).toHaveProp('timeZone', 'America/New_York');
});

test('exactly 90 days is saved', async () => {
  const { savePass } = await renderForm();
  await pickValue(/Ends/, ({ minimumDate }) => Number(minimumDate) + 90 * DAY_MS);

  const { validFrom, validTo } = await savePass();

  expect(Date.parse(validTo) - Date.parse(validFrom)).toBe(90 * DAY_MS);
});

test('90 days and one minute shows the latest possible end', async () => {
  await renderForm();

  await pickValue(/Ends/, ({ minimumDate }) => Number(minimumDate) + 90 * DAY_MS + 60_000);

  expect(await screen.findByText(/A pass can last up to 90 days: until \w+/)).toBeOnTheScreen();
});

test('a weekly pass may cross midnight', async () => {
  const { savePass } = await renderForm();
  await pressControl('switch', 'Repeat weekly');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Tuesday' })));
  await pickValue(/^From/, () => Date.parse('2000-01-01T22:00Z'));
  await pickValue(/^To/, () => Date.parse('2000-01-01T06:00Z'));

  const { weekly } = await savePass();

  expect(weekly).toEqual({ days: [1, 3, 4, 5], startTime: '22:00', endTime: '06:00' });
});

test('a double tap on Create sends one idempotency key', async () => {
  const { listKeys } = await renderForm();
  const button = screen.getByRole('button', { name: 'Create pass' });

  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

  await waitFor(() => expect(router.replace).toHaveBeenCalled());
  expect(new Set(listKeys()).size).toBe(1);
});

describe('after a failed save', () => {
  async function submitWithServerError() {
    const form = await renderForm({ faults: [{ kind: 'fail', target: 'POST /passes' }] });
    await pressControl('button', 'Create pass');
    await screen.findByText(/try again/i);
    form.fakeServer.faults.length = 0;
    return form;
  }

  test('saving again keeps the input and the idempotency key', async () => {
    const { savePass, listKeys } = await submitWithServerError();

    const { label } = await savePass();

    expect(label).toBe('Plumber');
    expect(listKeys()[1]).toBe(listKeys()[0]);
  });

  test('changed input gets a new idempotency key', async () => {
    const { savePass, listKeys } = await submitWithServerError();
    await typeText('Who is it for?', 'Electrician');

    await savePass();

    expect(listKeys()[1]).not.toBe(listKeys()[0]);
  });
});

test('an untouched form closes without a question', async () => {
  await renderForm({}, '');

  expect(await triggerBackNavigation()).toBe(false);
});

test('typed text is discarded only after confirmation', async () => {
  await renderForm();
  await triggerBackNavigation();
  expect(navigation.dispatch).not.toHaveBeenCalled();

  await pressControl('button', 'Discard');

  expect(navigation.dispatch).toHaveBeenCalledWith(BACK_ACTION);
});

test('"Invite again" starts from the earlier pass', async () => {
  await renderOnFakeServer(<NewPassScreen />, { params: { templateId: 'pass-walker' } });

  expect(await screen.findByDisplayValue('Dog walker')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'PIN' })).toBeChecked();
});

test('offline, the form says that it needs a connection and keeps the input', async () => {
  const { setOnline } = await renderForm();

  await setOnline(false);

  expect(screen.getByText('Offline — connect to create a pass')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Plumber')).toBeOnTheScreen();
});

test('without a usable entrance, the screen says whom to ask', async () => {
  await renderOnFakeServer(<NewPassScreen />, { scenario: 'empty' });

  expect(await screen.findByText('No entrance takes passes')).toBeOnTheScreen();
});
