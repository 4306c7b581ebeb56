import { AxeBuilder } from '@axe-core/playwright';
import { TZDate } from '@date-fns/tz';

import { expect, test } from './support/fixtures';
import {
  captureQrCode,
  createPass,
  openPassForm,
  pickTime,
  readPin,
  scanImage,
} from './support/passes';
import { Phone, PHONE_CONTEXT_OPTIONS } from './support/phone';
import { createSession } from './support/server';

const MARKUP_LABEL = '<b>Zoë</b> "=1+1" 🎉';

test('acceptance check 6: a PIN for one hour and two uses is denied at the third entry', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  await openPassForm(phone, 'Plumber', 'PIN');
  await phone.page.getByRole('radio', { name: '1 hour' }).click();
  await phone.getButton(/^Use limit/).click();
  await phone.page.getByLabel('Number of uses (1–50)').fill('2');
  await phone.getButton('Create PIN').click();
  const pin = await readPin(phone);

  for (const useCount of [1, 2]) {
    await panel.enterPin(pin);
    await expect(panel.getText('The door is open')).toBeVisible();
    await expect(phone.getText(`${useCount} of 2`)).toBeVisible();
    await panel.open(site.entrance.panelToken);
  }
  await panel.enterPin(pin);

  await expect(panel.getText('This pass has been used up')).toBeVisible();
  await expect(phone.getText('It no longer opens any entrance.')).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toHaveLength(2);
});

test('acceptance check 7: a revoked pass shows as revoked and its QR code is denied', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  await openPassForm(phone, MARKUP_LABEL, 'QR pass');
  await phone.getButton('Create pass').click();
  const qrCode = await captureQrCode(phone);
  await scanImage(panel, qrCode);
  await expect(panel.getText('The door is open')).toBeVisible();
  await panel.open(site.entrance.panelToken);

  await phone.getButton('Revoke pass').click();
  await phone.getButton('Revoke').click();
  await expect(phone.getText('Revoked')).toBeVisible();
  await scanImage(panel, qrCode);

  await expect(panel.getText('This pass is no longer valid')).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toHaveLength(1);
});

test('a phone in Paris ends a pass at 23:59 in Los Angeles', async ({
  createSite,
  createContext,
  clientUrls,
}) => {
  const timeZone = 'America/Los_Angeles';
  const site = await createSite({ timezone: timeZone });
  const context = await createContext({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: clientUrls.preview,
    timezoneId: 'Europe/Paris',
  });
  const phone = new Phone(await context.newPage());
  await phone.launchAndRegister(await createSession(site.holder.email));
  const today = TZDate.tz(timeZone);
  const expectedEnd = new TZDate(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() + 1,
    23,
    59,
    timeZone,
  );
  await openPassForm(phone, 'Ana', 'PIN');
  await expect(phone.getText('Shown in Los Angeles time.')).toBeVisible();

  await pickTime(phone, 'Ends', expectedEnd.toISOString().slice(0, 16));
  const response = phone.page.waitForResponse(
    (candidate) => candidate.url().endsWith('/passes') && candidate.status() === 201,
  );
  await phone.getButton('Create PIN').click();

  const { validTo } = await (await response).json();
  expect(Date.parse(validTo)).toBe(expectedEnd.getTime());
  await expect(phone.getText(/^(11:59 PM|23:59)$/)).toBeVisible();
});

test('a double tap on Create makes one pass', async ({ createSite, openPhone }) => {
  const site = await createSite();
  const phone = await openPhone(site.holder);
  await openPassForm(phone, 'Ana', 'PIN');

  // Both clicks happen in one task, before React can disable the button.
  await phone
    .getButton('Create PIN')
    .evaluate((button: HTMLElement) => [1, 2].forEach(() => button.click()));

  await readPin(phone);
  await phone.page.goto('/passes');
  await expect(phone.getButton(/^Ana, PIN/)).toHaveCount(1);
});

test('closing the form asks before it discards a typed label', async ({
  createSite,
  openPhone,
}) => {
  const phone = await openPhone((await createSite()).holder);
  await openPassForm(phone, 'Ana', 'PIN');

  await phone.getButton('Close').click();
  await phone.getButton('Keep editing').click();
  await expect(phone.page.getByLabel('Who is it for?')).toHaveValue('Ana');
  await phone.getButton('Close').click();
  await phone.getButton('Discard').click();

  await expect(phone.getText('Expecting someone?')).toBeVisible();
});

test('after a restart in airplane mode, a pass opens from the cache', async ({
  createSite,
  openPhone,
}) => {
  const site = await createSite();
  const { code } = await createPass(site, { kind: 'pin' });
  const phone = await openPhone(site.holder);
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toContain(code);

  await phone.enableAirplaneMode();
  await phone.page.reload();
  await phone.openTab('Passes');
  await phone.getButton(/^Ana, PIN, Active/).click();

  expect(await readPin(phone)).toBe(code);
  await expect(phone.getButton('Revoke PIN')).toBeDisabled();
});

for (const colorScheme of ['dark', 'light'] as const) {
  test(`the copied link opens a ${colorScheme} guest page with no axe violations`, async ({
    createSite,
    openPhone,
    createContext,
  }) => {
    const site = await createSite();
    await createPass(site, { label: MARKUP_LABEL });
    const phone = await openPhone(site.holder);
    await phone.openTab('Passes');
    await phone.getButton(/QR pass, Active/).click();
    await phone.getButton('Copy link').click();
    await expect(phone.getText('Link copied')).toBeVisible();
    const guestPage = await (
      await createContext({ ...PHONE_CONTEXT_OPTIONS, colorScheme })
    ).newPage();

    await guestPage.goto(await phone.page.evaluate(() => navigator.clipboard.readText()));

    await expect(guestPage.getByRole('heading', { level: 1 })).toHaveText(MARKUP_LABEL);
    expect((await new AxeBuilder({ page: guestPage }).analyze()).violations).toEqual([]);
  });
}
