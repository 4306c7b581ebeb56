import { randomUUID } from 'node:crypto';

import { unwrapResponse, type Schemas } from '@lintel/api-client';
import { expect } from '@playwright/test';

import type { Panel } from './panel';
import type { Phone } from './phone';
import { createApi, createSession } from './server';
import type { Site } from './site';

export const HOUR_MS = 3_600_000;

/** Creates, through the API, a pass of the holder for the site's first entrance. */
export async function createPass(
  site: Site,
  fields: Partial<Schemas['NewPassRequest']> = {},
): Promise<{ code: string }> {
  const api = createApi((await createSession(site.holder.email)).token);
  const [membership] = await unwrapResponse(api.GET('/api/v1/memberships'));
  if (!membership) throw new Error(`${site.holder.email} has no membership.`);
  const { code } = await unwrapResponse(
    api.POST('/api/v1/passes', {
      params: { header: { 'Idempotency-Key': randomUUID() } },
      body: {
        membershipId: membership.id,
        label: 'Ana',
        kind: 'pass',
        entranceIds: [site.entrance.id],
        validFrom: new Date().toISOString(),
        validTo: new Date(Date.now() + HOUR_MS).toISOString(),
        ...fields,
      },
    }),
  );
  if (code === null) throw new Error('POST /passes returned no code to the creator.');
  return { code };
}

export async function openPassForm(
  phone: Phone,
  label: string,
  kind: 'QR pass' | 'PIN',
): Promise<void> {
  await phone.openTab('Passes');
  await phone.getButton('New pass').click();
  await phone.page.getByRole('radio', { name: kind }).click();
  await phone.page.getByLabel('Who is it for?').fill(label);
}

/** Sets the picker of the row `title`. `value` is in the format of an HTML date or time input. */
export async function pickTime(phone: Phone, title: string, value: string): Promise<void> {
  await phone.getButton(new RegExp(`^${title} `)).click();
  await phone.page.getByLabel(title, { exact: true }).fill(value);
}

/** Returns the six digits on the pass screen. */
export async function readPin(phone: Phone): Promise<string> {
  const pin = phone.page.getByTestId('pass-pin');
  await expect(pin).toHaveText(/^\d{3} \d{3}$/);
  return (await pin.innerText()).replace(' ', '');
}

/** Returns a screenshot of the QR code on the pass screen, as a data URL. */
export async function captureQrCode(phone: Phone): Promise<string> {
  const png = await phone.page.getByRole('img', { name: 'QR code of this pass' }).screenshot();
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** Holds the image in front of the panel's camera. */
export async function scanImage({ page }: Panel, imageUrl: string): Promise<void> {
  await page.evaluate(`window.fakeCamera.showImage(${JSON.stringify(imageUrl)})`);
  await page.getByRole('button', { name: 'Scan a pass' }).click();
}
