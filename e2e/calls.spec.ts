import { unwrapResponse } from '@lintel/api-client';

import { expect, test } from './support/fixtures';
import { installMediaProbe, readMediaReport } from './support/mediaProbe';
import { createApi, createSession } from './support/server';

const MAYA = { name: 'Maya Chen' };
const LEO = { name: 'Leo Chen' };
const MEDIA_PROBE_OPTIONS = { prepare: installMediaProbe };
const HISTORY_CALL = /Call .*Answered/;
const HISTORY_UNLOCK = /From a call.*Opened/;

test('a visitor calls, a resident answers on video, and the door opens', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite({ members: [MAYA, LEO] });
  const [winner, loser, panel] = await Promise.all([
    openPhone(site.holder, MEDIA_PROBE_OPTIONS),
    openPhone(site.getMember(LEO.name)),
    openPanel(site.entrance),
  ]);
  await installMediaProbe(panel.page);
  await panel.open(site.entrance.panelToken);

  await panel.callUnit();
  await expect(winner.page.getByAltText('Picture of the visitor')).toBeVisible();
  await expect(loser.getButton('Accept')).toBeVisible();
  await winner.getButton('Accept').click();

  await expect(loser.getText('Answered by another member')).toBeVisible();
  await expect
    .poll(async () => (await readMediaReport(winner.page)).decodedFrameCount)
    .toBeGreaterThan(5);
  await expect(winner.page.locator('video')).toHaveJSProperty('readyState', 4);
  for (const { page } of [panel, winner]) {
    await expect
      .poll(async () => (await readMediaReport(page)).receivedAudioEnergy)
      .toBeGreaterThan(0);
  }

  await winner.getButton('Unlock').click();
  await expect(winner.getButton('Opened')).toBeVisible();
  await expect(panel.getText('The door is open')).toBeVisible();
  await winner.getButton('End').click();

  await winner.openTab('History');
  await expect(winner.getButton(HISTORY_CALL)).toBeVisible();
  await expect(winner.getButton(HISTORY_UNLOCK)).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toHaveLength(1);
  expect(await readMediaReport(winner.page)).toMatchObject({
    connectedCount: 0,
    openMicrophoneCount: 0,
    captureRequests: [{ audio: true }],
  });
});

test('acceptance check 4: the first answer wins and the other phone stops ringing', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite({ members: [MAYA, LEO] });
  const [phoneA, phoneB, panel] = await Promise.all([
    openPhone(site.holder),
    openPhone(site.getMember(LEO.name)),
    openPanel(site.entrance),
  ]);
  await panel.callUnit();
  await expect(phoneB.getButton('Accept')).toBeVisible();

  await phoneA.getButton('Accept').click();

  await expect(phoneB.getText('Answered by another member')).toBeVisible();
  await expect(phoneB.getButton('Accept')).toBeHidden();
  await expect(phoneA.getButton('Unlock')).toBeEnabled();
});

test('acceptance check 5: Unlock in a call opens the entrance with source call', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  await panel.callUnit();
  await phone.getButton('Accept').click();

  await phone.getButton('Unlock').click();

  await expect(phone.getButton('Opened')).toBeVisible();
  expect(site.entrance.relay.pulseTimes).toHaveLength(1);
  await phone.getButton('End').click();
  await phone.openTab('History');
  await expect(phone.getButton(HISTORY_UNLOCK)).toBeVisible();
});

test('a member who is removed during a call loses its media at once', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite({ members: [MAYA, LEO] });
  const member = site.getMember(LEO.name);
  const [phone, panel] = await Promise.all([
    openPhone(member, MEDIA_PROBE_OPTIONS),
    openPanel(site.entrance),
  ]);
  await panel.callUnit();
  await phone.getButton('Accept').click();
  await expect(phone.getText('They can hear you, not see you')).toBeVisible();

  const holderApi = createApi((await createSession(site.holder.email)).token);
  const params = { path: { id: member.membershipId } };
  await unwrapResponse(holderApi.DELETE('/api/v1/household/{id}', { params }));

  await expect(panel.getText('Call ended')).toBeVisible();
  await expect(phone.getButton('Unlock')).toBeHidden();
  expect(await readMediaReport(phone.page)).toMatchObject({
    connectedCount: 0,
    openMicrophoneCount: 0,
  });
  await expect(phone.getButton('Send me a code')).toBeVisible();
});

test('the phone stops ringing when the visitor cancels', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
  await panel.callUnit();
  await expect(phone.getButton('Accept')).toBeVisible();

  await panel.getButton('Cancel call').click();

  await expect(phone.getText('The visitor left')).toBeVisible();
});

test('a second visitor waits, and is answered in place of the first', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, lobbyPanel, gatePanel] = await Promise.all([
    openPhone(site.holder),
    openPanel(site.entrance),
    openPanel(site.getEntrance('Main Gate')),
  ]);
  await lobbyPanel.callUnit();
  await phone.getButton('Accept').click();
  await gatePanel.callUnit();

  await phone.getButton('End and accept').click();

  await expect(lobbyPanel.getText('Call ended')).toBeVisible();
  await expect(gatePanel.getText('Connected. You can talk now.')).toBeVisible();
});
