import { expect, test } from './support/fixtures';
import { createPass, HOUR_MS, openPassForm, pickTime, readPin } from './support/passes';
import type { Phone } from './support/phone';
import { fetchHistory } from './support/server';

/** Creates a PIN for every day, between two offsets from the present time at the property. */
async function createDailyPin(phone: Phone, startOffsetMs: number, endOffsetMs: number) {
  const getTimeOfDay = (offsetMs: number) =>
    new Date(Date.now() + offsetMs).toLocaleTimeString('sv-SE', {
      timeZone: 'America/New_York',
      timeStyle: 'short',
    });
  await openPassForm(phone, 'Dog walker', 'PIN');
  await phone.page.getByRole('switch', { name: 'Repeat weekly' }).click();
  for (const name of ['Saturday', 'Sunday'])
    await phone.page.getByRole('checkbox', { name }).click();
  await pickTime(phone, 'From', getTimeOfDay(startOffsetMs));
  await pickTime(phone, 'To', getTimeOfDay(endOffsetMs));
  await phone.getButton('Create PIN').click();
  return readPin(phone);
}

test('a weekly PIN opens inside its hours', async ({ createSite, openPhone, openPanel }) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  const pin = await createDailyPin(phone, -2 * HOUR_MS, 2 * HOUR_MS);

  await panel.enterPin(pin);

  await expect(panel.getText('The door is open')).toBeVisible();
  await expect(phone.page.getByTestId('history-row')).toContainText('Lobby');
});

test('a weekly PIN is refused outside its hours', async ({ createSite, openPhone, openPanel }) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  const pin = await createDailyPin(phone, 2 * HOUR_MS, -2 * HOUR_MS);

  await panel.enterPin(pin);

  await expect(panel.getText('This pass works at other times')).toBeVisible();
  await expect(phone.getText(/It's outside their pass's hours/)).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toEqual([]);
});

test('a one-tap delivery PIN opens the gate and then the lobby, once each', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [gate, lobby] = [site.getEntrance('Main Gate'), site.getEntrance('Lobby')];
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(gate)]);
  await phone.openTab('Passes');
  await phone.getButton('Get a delivery PIN').click();
  const pin = await readPin(phone);

  for (const [entrance, expectedText] of [
    [gate, 'The door is open'],
    [gate, 'This pass has been used up'],
    [lobby, 'The door is open'],
  ] as const) {
    await panel.open(entrance.panelToken);
    await panel.enterPin(pin);
    await expect(panel.getText(expectedText)).toBeVisible();
  }

  await expect(phone.getText('2 of 2')).toBeVisible();
  expect([gate, lobby].map(({ relay }) => relay.pulseTimes.length)).toEqual([1, 1]);
});

test("an early guest is let in by one tap, as the host's own unlock", async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const { code } = await createPass(site, {
    kind: 'pin',
    validFrom: new Date(Date.now() + HOUR_MS).toISOString(),
    validTo: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
  });
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  await panel.enterPin(code);
  await expect(panel.getText('Your host has been notified')).toBeVisible();
  await expect(phone.getText('Ana is at Lobby')).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toEqual([]);

  await phone.getButton('Let them in').click();

  await expect(phone.getText('Opened Lobby for Ana')).toBeVisible();
  await expect(panel.getText('The door is open')).toBeVisible();
  expect(await fetchHistory(site.holder)).toMatchObject([
    { source: 'app', result: 'ok', actorName: expect.stringContaining('Maya') },
    { source: 'pin', result: 'denied', messageKey: 'pass_not_started' },
  ]);
});
