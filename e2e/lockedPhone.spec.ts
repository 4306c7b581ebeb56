import { unwrapResponse } from '@lintel/api-client';

import { expect, test } from './support/fixtures';
import { createPushToken, listRejectedPushes, waitForRingPush } from './support/pushes';
import { createApi, createSession } from './support/server';

const RING_LIMIT_MS = 3_000;

const PLATFORMS = [
  { platform: 'ios', channel: 'apns-voip' },
  { platform: 'android', channel: 'fcm' },
] as const;

for (const { platform, channel } of PLATFORMS) {
  test(`acceptance check 3: a push rings a killed app on ${platform} within 3 s`, async ({
    createSite,
    createPhone,
    openPanel,
  }) => {
    const site = await createSite();
    const session = await createSession(site.holder.email);
    const pushToken = createPushToken();
    const voipToken = platform === 'ios' ? createPushToken() : null;
    const body = { platform, pushToken, voipToken, language: 'en' } as const;
    await unwrapResponse(createApi(session.token).POST('/api/v1/devices', { body }));
    const panel = await openPanel(site.entrance);
    const callButton = await panel.findUnit();
    const callRequest = panel.page.waitForRequest('**/api/v1/panel/calls');

    await callButton.click();

    const push = await waitForRingPush(voipToken ?? pushToken);
    await (await callRequest).response();
    expect(push.channel).toBe(channel);
    expect(push.receivedAt - (await callRequest).timing().startTime).toBeLessThan(RING_LIMIT_MS);
    expect(await listRejectedPushes()).toEqual([]);

    // With the API unreachable, only the captured payload can start the call flow.
    const phone = await createPhone();
    await phone.page.route('**/api/v1/**', (route) => route.abort());
    await phone.launch(session, { push: { payloads: [push.payload] } });
    await expect(phone.getButton('Accept')).toBeVisible();
    await expect(phone.getButton('Decline')).toBeVisible();
    await expect(phone.getText('Lobby')).toBeVisible();
  });
}
