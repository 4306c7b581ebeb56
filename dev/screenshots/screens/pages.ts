import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { type Schemas, unwrapResponse } from '@lintel/api-client';

import { URLS } from '../../../e2e/stack/addresses';
import { createPass, HOUR_MS } from '../../../e2e/support/passes';
import { createApi, createSession } from '../../../e2e/support/server';
import { MAIL_DIRECTORY } from '../paths';
import type { Screen, ScreenFixtures } from '../screen';

// The names that the `render_mails` command writes.
const MAIL_NAMES = [
  'sign-in-code',
  'invitation',
  'removal',
  'password-changed',
  'data-deleted',
  'deletion-notice',
  'password-reset',
  'manager-invitation',
  'entrance-offline',
  'entrance-recovered',
  'keypad-alert',
];

function defineDocument(
  surface: 'page' | 'mail',
  name: string,
  getUrl: (fixtures: ScreenFixtures) => string | Promise<string>,
): Screen {
  return {
    surface,
    name,
    steps: [],
    async open(fixtures) {
      const page = await (await fixtures.createContext({ baseURL: URLS.api })).newPage();
      await page.goto(await getUrl(fixtures));
      return page;
    },
  };
}

function defineGuestPage(name: string, fields: Partial<Schemas['NewPassRequest']>): Screen {
  return defineDocument('page', name, async ({ createSite }) => {
    const site = await createSite({ name: 'Cedar Court' });
    await createPass(site, { label: 'Birthday guests', ...fields });
    const api = createApi((await createSession(site.holder.email)).token);
    const params = { query: { membershipId: site.holder.membershipId } };
    const [guestPass] = await unwrapResponse(api.GET('/api/v1/passes', { params }));
    if (!guestPass?.guestUrl) throw new Error('GET /passes returned no guestUrl to the creator.');
    return guestPass.guestUrl;
  });
}

export const PAGE_SCREENS = [
  defineGuestPage('guest-pass', { maxUses: 20 }),
  defineGuestPage('guest-pin-scheduled', {
    kind: 'pin',
    validFrom: new Date(Date.now() + 24 * HOUR_MS).toISOString(),
    validTo: new Date(Date.now() + 720 * HOUR_MS).toISOString(),
    weekly: { days: [1, 3, 5], startTime: '09:00', endTime: '11:00' },
  }),
  defineDocument('page', 'guest-unknown', () => '/p/unknown'),
  defineDocument('page', 'invitation', () => '/invite/?email=sam@example.com'),
  defineDocument('page', 'not-found', () => '/unknown'),
];

export const MAIL_SCREENS = MAIL_NAMES.map((name) =>
  defineDocument(
    'mail',
    name,
    () => pathToFileURL(path.join(MAIL_DIRECTORY, name, 'en.html')).href,
  ),
);
