import type { Schemas } from '@lintel/api-client';

import type { SiteOptions } from '../../../e2e/support/site';
import {
  fillField,
  pressControl,
  type Screen,
  type Step,
  suspendTimeouts,
  waitForText,
} from '../screen';

const MEMBERS = [{ name: 'Maya Chen', isNameShown: true }];
const DND_SITE = { members: [{ name: 'Maya Chen', dndEnabled: true }] };
const CALL_UNIT: Step[] = [/Call a resident/, /^Unit 4B/];

function definePanelScreen(name: string, steps: Step[], options?: SiteOptions): Screen {
  return {
    surface: 'panel',
    name,
    steps,
    async open({ createSite, openPanel }) {
      const site = await createSite({ name: 'Cedar Court', members: MEMBERS, ...options });
      return (await openPanel(site.entrance)).page;
    },
  };
}

function definePairingScreen(name: string, steps: Step[]): Screen {
  return { surface: 'panel', name, steps, open: async ({ openPanel }) => (await openPanel()).page };
}

/** The resident presses `phoneControlNames` while the panel calls. */
function defineResidentCall(name: string, phoneControlNames: string[], steps: Step[]): Screen {
  return {
    surface: 'panel',
    name,
    steps,
    async open({ createSite, openPhone, openPanel }) {
      const site = await createSite({ name: 'Cedar Court' });
      const [phone, panel] = await Promise.all([openPhone(site.holder), openPanel(site.entrance)]);
      await panel.callUnit();
      for (const controlName of phoneControlNames) await pressControl(phone.page, controlName);
      return panel.page;
    },
  };
}

/** Enters a PIN, to which a stub gives the response. */
function defineEntryResult(
  name: string,
  text: string,
  entry: Partial<Schemas['PanelEntry']>,
): Screen {
  const json = { result: 'denied', hostNotified: false, ...entry };
  const stubResponse: Step = (page) =>
    page.route('**/panel/entries', (route) => route.fulfill({ json }));
  return definePanelScreen(name, [
    stubResponse,
    'Enter a PIN',
    suspendTimeouts,
    ...'482913',
    waitForText(text),
  ]);
}

function dropRequests(path: string): Step {
  return (page) => page.route(`**/api/v1/${path}`, (route) => route.abort());
}

const reloadPage: Step = (page) => page.reload();
const simulateCameraFailure: Step = (page) => page.goto('/panel/?camera=broken');

export const PANEL_SCREENS = [
  definePairingScreen('pairing', [
    fillField('Pairing code', 'ABCDEFGH'),
    'Pair panel',
    waitForText('That code is wrong'),
  ]),
  definePanelScreen('home', []),
  definePanelScreen('directory', [/Call a resident/, waitForText('Unit 4B')]),
  definePanelScreen('keypad', ['Enter a PIN', ...'482']),
  definePanelScreen('scanner', ['Scan a pass', waitForText('Show your pass')]),
  defineResidentCall('calling', [], [waitForText('Calling…')]),
  definePanelScreen(
    'message',
    [...CALL_UNIT, 'Leave a message', waitForText('Please call me')],
    DND_SITE,
  ),
  defineEntryResult('pass-early', 'little early', {
    messageKey: 'pass_not_started',
    hostNotified: true,
    opensAt: '2030-06-15T22:00:00Z',
  }),
];

export const PANEL_STATES = [
  defineResidentCall(
    'talking',
    ['Accept', 'Reply', 'On my way', 'Unlock'],
    [waitForText('The door is open')],
  ),
  defineResidentCall('no-answer', ['Decline'], [waitForText('No answer')]),
  definePanelScreen('unavailable', [...CALL_UNIT, waitForText('Unavailable')], DND_SITE),
  definePanelScreen(
    'message-text',
    [...CALL_UNIT, 'Leave a message', 'Write your own', fillField('Your message', 'Parcel at 4A')],
    DND_SITE,
  ),
  definePanelScreen(
    'message-sent',
    [
      ...CALL_UNIT,
      'Leave a message',
      suspendTimeouts,
      'Please call me',
      waitForText('Message sent'),
    ],
    DND_SITE,
  ),
  definePanelScreen('call-failed', [
    dropRequests('panel/calls'),
    ...CALL_UNIT,
    waitForText('go through'),
  ]),
  definePanelScreen('directory-no-match', [
    /Call a resident/,
    fillField('Unit or name', 'Zed'),
    waitForText('Nothing matches'),
  ]),
  definePanelScreen('directory-error', [
    dropRequests('panel/directory*'),
    /Call a resident/,
    waitForText('couldn’t connect'),
  ]),
  definePanelScreen('camera-broken', [
    simulateCameraFailure,
    'Scan a pass',
    waitForText('camera isn’t working'),
  ]),
  definePanelScreen('connecting', [
    dropRequests('**'),
    reloadPage,
    waitForText('as soon as it is online'),
  ]),
  defineEntryResult('door-open', 'The door is open', { result: 'ok' }),
  defineEntryResult('pin-unknown', 'didn’t work', { messageKey: 'pass_unknown' }),
  defineEntryResult('pin-paused', 'is paused', {
    messageKey: 'pin_entry_paused',
    retryAfterSeconds: 300,
  }),
  defineEntryResult('pin-unit', 'Which unit', { messageKey: 'pin_unit_required' }),
  defineEntryResult('pass-revoked', 'no longer valid', { messageKey: 'pass_revoked' }),
  defineEntryResult('entrance-offline', 'is offline', { messageKey: 'entrance_offline' }),
];
