import { expect, test } from './support/fixtures';
import { installMediaProbe, readMediaReport } from './support/mediaProbe';

const MEDIA_PROBE_OPTIONS = { prepare: installMediaProbe };

test('no microphone is open and no media flows before a phone has won', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([
    openPhone(site.holder, MEDIA_PROBE_OPTIONS),
    openPanel(site.entrance),
  ]);
  await installMediaProbe(panel.page);
  await panel.open(site.entrance.panelToken);
  let releaseAccept = (): void => {};
  const acceptReleased = new Promise<void>((resolve) => (releaseAccept = resolve));
  await phone.page.route('**/accept', (route) => acceptReleased.then(() => route.continue()));
  await panel.callUnit();
  await expect.poll(() => readMediaReport(phone.page)).toMatchObject({ connectedCount: 1 });

  await phone.getButton('Accept').click();
  await expect(phone.getButton('Unlock')).toBeDisabled();
  // The phone repeats an unanswered accept after a second, which is the window for any media.
  await phone.page.waitForRequest('**/accept');

  const noMedia = { connectedCount: 1, receivedAudioPacketCount: 0, decodedFrameCount: 0 };
  expect(await readMediaReport(panel.page)).toMatchObject(noMedia);
  expect(await readMediaReport(phone.page)).toMatchObject({ ...noMedia, captureRequests: [] });
  releaseAccept();
  await expect
    .poll(async () => (await readMediaReport(panel.page)).receivedAudioPacketCount)
    .toBeGreaterThan(0);
});

test('an entrance without a camera makes a voice call', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite({
    entrances: [{ name: 'Garage', type: 'garage', hasCamera: false }],
  });
  const [phone, panel] = await Promise.all([
    openPhone(site.holder, MEDIA_PROBE_OPTIONS),
    openPanel(site.entrance),
  ]);
  await panel.callUnit();
  await expect(phone.getText('Voice call. This entrance has no camera.')).toBeVisible();

  await phone.getButton('Accept').click();

  await expect(phone.getText('They can hear you')).toBeVisible();
  await expect
    .poll(async () => (await readMediaReport(phone.page)).receivedAudioEnergy)
    .toBeGreaterThan(0);
  await expect(phone.page.locator('video')).toHaveCount(0);
});

test('a denied microphone gives a view-only call in which Unlock works', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([
    openPhone(site.holder, { ...MEDIA_PROBE_OPTIONS, microphonePermission: 'denied' }),
    openPanel(site.entrance),
  ]);
  await panel.callUnit();

  await phone.getButton('Accept').click();
  await phone.getButton('Unlock').click();

  await expect(phone.getButton('Opened')).toBeVisible();
  await expect(phone.getText("They can't hear you")).toBeVisible();
  await expect
    .poll(async () => (await readMediaReport(phone.page)).decodedFrameCount)
    .toBeGreaterThan(0);
  expect((await readMediaReport(phone.page)).captureRequests).toEqual([]);
});

test('Unlock works while the media endpoint is unreachable, and video follows its return', async ({
  createSite,
  openPhone,
  openPanel,
}) => {
  const site = await createSite();
  const [phone, panel] = await Promise.all([
    openPhone(site.holder, MEDIA_PROBE_OPTIONS),
    openPanel(site.entrance),
  ]);
  await phone.page.route('**/api/v1/media/**', (route) => route.abort());
  await panel.callUnit();
  await phone.getButton('Accept').click();
  await expect(phone.getText(/Video and sound couldn't connect/)).toBeVisible();

  await phone.getButton('Unlock').click();

  await expect(phone.getButton('Opened')).toBeVisible();
  await phone.page.unrouteAll();
  await expect
    .poll(async () => (await readMediaReport(phone.page)).decodedFrameCount)
    .toBeGreaterThan(0);
  await expect(phone.getText('They can hear you, not see you')).toBeVisible();
});
