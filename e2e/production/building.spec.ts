import { randomBytes, randomUUID } from 'node:crypto';

import { createApiClient, unwrapResponse, type ApiClient } from '@lintel/api-client';
import type { Page } from '@playwright/test';

import type { ProductionStack } from '../../dev/stack/productionStack';
import { createPinnedFetch } from '../../gateway/src/pinnedFetch';
import { createEmailAddress } from '../support/mailbox';
import { installMediaProbe, readMediaReport } from '../support/mediaProbe';
import type { Phone } from '../support/phone';
import { createPushToken } from '../support/pushes';
import type { Session } from '../support/server';
import { expect, test } from './fixtures';
import { ManagerConsole } from './managerConsole';
import { readServerLogs } from './serverLogs';
import { startSiteGateway } from './siteGateway';

const HOUR_MS = 3_600_000;

async function readSessionToken(phone: Phone): Promise<string> {
  const storedSession = await phone.page.evaluate(() => localStorage.getItem('lintel.session'));
  return (JSON.parse(String(storedSession)) as Session).token;
}

function createPinnedApi({ publicUrl, certificate }: ProductionStack, token: string): ApiClient {
  const fetch = createPinnedFetch([certificate.publicKeyPin], certificate.cert.toString());
  return createApiClient({ baseUrl: publicUrl, fetch, getToken: () => token, onUnauthorized() {} });
}

function createIdempotencyHeader(): { 'Idempotency-Key': string } {
  return { 'Idempotency-Key': randomUUID() };
}

function listSelectedCandidateTypes(page: Page): Promise<(string | null | undefined)[]> {
  return page.evaluate(() =>
    globalThis.mediaProbe.connections
      .filter(({ connectionState }) => connectionState === 'connected')
      .map((peer) => peer.getReceivers()[0]?.transport?.iceTransport.getSelectedCandidatePair())
      .flatMap((pair) => [pair?.local?.type, pair?.remote?.type]),
  );
}

test('a manager takes a building from an empty database to an open door and a move-out', async ({
  stack,
  page,
  mailbox,
  createPhone,
  openPanel,
}) => {
  const manager = new ManagerConsole(page);
  const managerPassword = randomBytes(12).toString('hex');
  const residentEmail = createEmailAddress('Maya');
  const deviceToken = createPushToken();
  const countRingPushes = (): number =>
    stack.pushServers.log.accepted.filter(
      ({ token, payload }) => token === deviceToken && payload.type === 'call_ring',
    ).length;

  async function joinUnit(phone: Phone, email: string): Promise<void> {
    expect((await mailbox.waitForMail(email)).text).toContain(`${stack.publicUrl}/invite/`);
    await phone.signInByCode(email, mailbox);
    await phone.getButton(/^Accept invitation/).click();
    await phone.grantPermissions();
  }

  const entranceId = await test.step('create a manager, a property and an entrance', async () => {
    const email = createEmailAddress('manager');
    await stack.backend.runCommand('create_manager', [email, '--password-stdin'], managerPassword);
    await manager.signIn(email, managerPassword);
    await manager.createProperty('Alder Court');
    return manager.createEntrance('Lobby');
  });

  const phone =
    await test.step('import a roster, whose resident signs in and accepts', async () => {
      await manager.importRoster([`4B,${residentEmail},Maya Chen,holder`]);
      const newPhone = await createPhone();
      await installMediaProbe(newPhone.page);
      await newPhone.page.addInitScript((tokens) => (globalThis.lintelFakePush = { tokens }), {
        deviceToken,
        voipToken: null,
      });
      await joinUnit(newPhone, residentEmail);
      return newPhone;
    });
  const sessionToken = await readSessionToken(phone);
  const api = createPinnedApi(stack, sessionToken);

  const { panel, shelly } = await test.step('pair a panel and a gateway', async () => {
    const newPanel = await openPanel();
    await installMediaProbe(newPanel.page);
    await newPanel.page.reload();
    await newPanel.submitPairingCode(await manager.createPanel(entranceId));
    const pairingCode = await manager.createGateway(entranceId);
    const relay = await startSiteGateway(stack, { pairingCode, entranceId });
    await expect(phone.getButton('Open Lobby')).toBeEnabled();
    return { panel: newPanel, shelly: relay };
  });

  await test.step('take a call whose media flows through coturn', async () => {
    await panel.callUnit();
    await phone.getButton('Accept').click();
    await expect
      .poll(async () => (await readMediaReport(phone.page)).decodedFrameCount)
      .toBeGreaterThan(5);
    await expect
      .poll(async () => (await readMediaReport(panel.page)).receivedAudioPacketCount)
      .toBeGreaterThan(5);
    expect(await listSelectedCandidateTypes(phone.page)).toEqual(['relay', 'relay']);
    await expect.poll(countRingPushes).toBe(1);
  });

  await test.step('unlock in the call, which pulses the Shelly once', async () => {
    await phone.getButton('Unlock').click();
    await expect(panel.getText('The door is open')).toBeVisible();
    expect(shelly.pulses).toHaveLength(1);
    await phone.getButton('End').click();
  });

  const pass = await test.step('create a PIN', async () => {
    const [membership] = await unwrapResponse(api.GET('/api/v1/memberships'));
    return unwrapResponse(
      api.POST('/api/v1/passes', {
        params: { header: createIdempotencyHeader() },
        body: {
          membershipId: String(membership?.id),
          label: 'Dog walker',
          kind: 'pin',
          entranceIds: [entranceId],
          validFrom: new Date(Date.now() - HOUR_MS).toISOString(),
          validTo: new Date(Date.now() + HOUR_MS).toISOString(),
        },
      }),
    );
  });
  const { code, guestUrl } = pass;
  if (!code || !guestUrl) throw new Error('The creator received no code or guestUrl.');
  expect(pass.status).toBe('active');
  await expect(await page.request.get(guestUrl)).toBeOK();

  await test.step('after move-out, the unlock and the PIN are refused', async () => {
    await manager.moveOut('4B');
    await expect(phone.getText(/^No property linked yet/)).toBeVisible();
    const params = { path: { id: entranceId }, header: createIdempotencyHeader() };
    const { response } = await api.POST('/api/v1/entrances/{id}/unlock', { params, body: {} });
    expect(response.status).toBe(404);
    await panel.page.reload();
    await panel.enterPin(code);
    await expect(panel.getText('This pass is no longer valid')).toBeVisible();
    expect(shelly.pulses).toHaveLength(1);
  });

  await test.step('the next tenant has an empty history, and only their phone rings', async () => {
    const email = createEmailAddress('Noor');
    await manager.importRoster([`4B,${email},Noor Aziz,holder`]);
    const nextPhone = await createPhone();
    await joinUnit(nextPhone, email);
    await nextPhone.openTab('History');
    await expect(nextPhone.getText('Nothing here yet')).toBeVisible();

    await panel.page.reload();
    await panel.callUnit();
    await expect(nextPhone.getButton('Accept')).toBeVisible();
    await expect(phone.getButton('Accept')).toBeHidden();
    expect(await unwrapResponse(api.GET('/api/v1/calls/active'))).toEqual([]);
    expect(countRingPushes()).toBe(1);
  });

  await test.step('no log contains a credential', async () => {
    const logs = await readServerLogs(stack);
    const guestToken = String(new URL(guestUrl).pathname.split('/')[2]);
    const signInCode = await mailbox.waitForSignInCode(residentEmail);
    expect(logs).toContain('"resource":"/p"');
    for (const secret of [sessionToken, deviceToken, guestToken, managerPassword]) {
      expect(logs).not.toContain(secret);
    }
    // Timestamps and IDs contain six-digit runs too.
    expect(logs).not.toMatch(new RegExp(`(?<![\\w.-])(${signInCode}|${code})(?![\\w-])`));
  });
});
