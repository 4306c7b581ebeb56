import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/phone';
import type { Site } from './support/site';

const OFFLINE_BANNER = "Offline — can't open entrances";

/** A phone that has been online before, and now cold-starts in airplane mode. */
const test = base.extend<{ site: Site; phone: Phone }>({
  site: async ({ createSite }, use) => use(await createSite()),
  async phone({ site, openPhone }, use) {
    const phone = await openPhone(site.holder);
    await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes('Main Gate'));
    await phone.enableAirplaneMode();
    await phone.page.reload();
    await use(phone);
  },
});

test('acceptance check 9: a start in airplane mode shows the banner and disables Open', async ({
  phone,
}) => {
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
  await expect(phone.getButton('Open Lobby')).toBeDisabled();
  await expect(phone.getButton('Open Main Gate')).toBeDisabled();
});

test('the app recovers by itself when the network returns', async ({ site, phone }) => {
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();

  await phone.disableAirplaneMode();

  await expect(phone.getText(OFFLINE_BANNER)).toBeHidden();
  await phone.getButton('Open Lobby').click();
  await expect(phone.getButton('Opened Lobby')).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toHaveLength(1);
});
