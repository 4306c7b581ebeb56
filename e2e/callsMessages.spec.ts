import { expect, test } from './support/fixtures';

test("a preset reply shows in the visitor's language while the call keeps ringing", async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  const callButton = await panel.findUnit();
  await callButton.click();
  await panel.getButton('ES, Español').click();

  await phone.getButton('Reply without speaking').click();
  await phone.getButton('Leave it at the door').click();

  await expect(panel.getText(/en la puerta/)).toBeVisible();
  await expect(phone.getText('Shown to the visitor: “Leave it at the door”')).toBeVisible();
  await expect(phone.getButton('Accept')).toBeVisible();
});

test('a typed reply during a call shows as text on the panel and in History', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const reply = 'Take the <b>lift</b> to floor 4';
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  await panel.callUnit();
  await phone.getButton('Accept').click();

  await phone.getButton('Reply').click();
  await phone.page.getByLabel('Or write your own').fill(reply);
  await phone.getButton('Send').click();

  await expect(panel.getText(reply)).toBeVisible();
  await phone.getButton('End').click();
  await phone.openTab('History');
  await phone.getButton(/Answered/).click();
  await expect(phone.getText(new RegExp(reply)).last()).toBeVisible();
});

test("an unanswered visitor's message reaches History with the snapshot", async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  await panel.callUnit();
  await phone.getButton('Decline').click();

  await panel.getButton('Leave a message').click();
  await panel.getButton('I left a delivery').click();

  await expect(panel.getText('Message sent')).toBeVisible();
  await phone.openTab('History');
  await phone.getButton(/Declined/).click();
  await expect(phone.getText(/I left a delivery/).last()).toBeVisible();
  await expect(phone.page.getByRole('dialog').locator('img')).toBeVisible();
});
