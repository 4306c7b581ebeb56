import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/mailbox';
import type { Phone } from './support/phone';

async function submitInvite(phone: Phone, email: string): Promise<void> {
  await phone.openTab('Household');
  await phone.getButton(/^Invite/).click();
  await phone.page.getByRole('textbox').fill(email);
  await phone.getButton(/^Send invit/).click();
}

test('an invitee follows the mail, signs in, accepts and opens an entrance', async ({
  createSite,
  openPhone,
  createPhone,
  mailbox,
}) => {
  const site = await createSite();
  const email = createEmailAddress('Lena');
  const holderPhone = await openPhone(site.holder);
  const inviteePhone = await createPhone();

  await submitInvite(holderPhone, email);
  const invitation = await mailbox.waitForMail(email);
  const link = new URL(/https?:\S+\/invite\/\S+/.exec(invitation.text)?.[0] ?? '');
  await inviteePhone.page.goto(link.pathname + link.search);
  await expect(inviteePhone.page.getByRole('textbox')).toHaveValue(email);
  await inviteePhone.submitMailedCode(email, mailbox);
  await inviteePhone.getButton(/^Accept invitation/).click();
  await inviteePhone.grantPermissions();
  await inviteePhone.getButton('Open Lobby').click();

  await expect(inviteePhone.getButton('Opened Lobby')).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toHaveLength(1);
});

test('acceptance check 11: a seventh invite gets an error that explains the limit', async ({
  createSite,
  openPhone,
}) => {
  const names = ['Rosa', 'Mateo', 'Lucia', 'Ines', 'Tomas', 'Carmen'];
  const site = await createSite({ members: names.map((name) => ({ name })) });
  const phone = await openPhone(site.holder);

  await submitInvite(phone, createEmailAddress());

  await expect(phone.getText(/A household can have up to 6 members/)).toBeVisible();
});
