import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/mailbox';
import { createSession } from './support/server';

test('a mailed code signs a resident in and leads to Home', async ({
  createSite,
  createPhone,
  mailbox,
}) => {
  const site = await createSite();
  const phone = await createPhone();

  await phone.signInByCode(site.holder.email, mailbox);
  await phone.grantPermissions();

  await expect(phone.getButton('Open Lobby')).toBeEnabled();
});

test('acceptance check 12: an account without a membership sees "No property linked yet"', async ({
  createPhone,
  mailbox,
}) => {
  const email = createEmailAddress();
  await createSession(email);
  const phone = await createPhone();

  await phone.signInByCode(email, mailbox);

  await expect(phone.getText('No property linked yet — ask your property manager.')).toBeVisible();
});
