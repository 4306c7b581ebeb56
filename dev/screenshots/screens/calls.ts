import type { LaunchOptions } from '../../../e2e/support/phone';
import { type Screen, type Step, suspendTimeouts, waitForText } from '../screen';
import { defineAppScreen } from './defineAppScreen';

const RING_DURATION_MS = 120_000;
const SITE = { name: 'Cedar Court', entrances: [{ name: 'Lobby door', type: 'door' as const }] };

/** The phone's side of a real call from the panel. */
function defineLiveCall(name: string, steps: Step[], options?: LaunchOptions): Screen {
  return {
    surface: 'app',
    name,
    steps: [
      (page) =>
        page
          .getByLabel('Picture of the visitor')
          .or(page.getByAltText('Picture of the visitor'))
          .first()
          .waitFor(),
      ...steps,
    ],
    async open({ createSite, openPhone, openPanel }) {
      const site = await createSite(SITE);
      const [phone, panel] = await Promise.all([
        openPhone(site.holder, options),
        openPanel(site.entrance),
      ]);
      await panel.callUnit();
      return phone.page;
    },
  };
}

function deliverPush(payload: Record<string, string>): Step {
  return (page) => {
    const ringDeadline = new Date(Date.now() + RING_DURATION_MS).toISOString();
    const json = JSON.stringify({ callId: 'call', ringDeadline, ...payload });
    return page.evaluate(`lintelPushGateway.deliverPayload(${json})`);
  };
}

function deliverRing(fields: Record<string, string> = {}): Step {
  return deliverPush({
    type: 'call_ring',
    entranceName: 'Main gate',
    propertyName: SITE.name,
    unitName: '4B',
    hasCamera: 'false',
    snapshotUrl: '',
    isTest: 'false',
    ...fields,
  });
}

/** A call whose state comes only from pushes, because its requests never complete. */
function definePushedCall(name: string, steps: Step[]): Screen {
  return defineAppScreen(name, '/?fake&hang=/calls', [
    waitForText('Recent'),
    suspendTimeouts,
    ...steps,
  ]);
}

function defineEnding(reason: string): Screen {
  const cancellation = deliverPush({ type: 'call_cancel', reason });
  const steps = [deliverRing(), waitForText('Accept'), cancellation, waitForText('Done')];
  return definePushedCall(`call-${reason.replaceAll('_', '-')}`, steps);
}

const waitForVideo = waitForText('They can hear you, not see you');

export const CALL_SCREENS = [
  defineLiveCall('call-incoming', []),
  defineLiveCall('call-active', ['Accept', waitForVideo]),
  definePushedCall('call-reply', [
    deliverRing(),
    'Reply without speaking',
    waitForText('On my way'),
  ]),
  defineEnding('answered_elsewhere'),
];

export const CALL_STATES = [
  defineLiveCall('call-opened', [
    'Accept',
    waitForVideo,
    suspendTimeouts,
    'Unlock',
    waitForText('Opened'),
  ]),
  defineLiveCall('call-no-microphone', ['Accept', waitForText("They can't hear you")], {
    microphonePermission: 'denied',
  }),
  definePushedCall('call-voice', [deliverRing(), waitForText('Voice call')]),
  definePushedCall('call-connecting', [deliverRing(), 'Accept', waitForText('Connecting…')]),
  definePushedCall('call-test', [deliverRing({ isTest: 'true' }), waitForText('Test ring')]),
  definePushedCall('call-waiting', [
    deliverRing(),
    deliverRing({ callId: 'second', entranceName: 'Lobby door' }),
    waitForText('also at'),
  ]),
  ...['missed', 'visitor_left', 'access_ended'].map(defineEnding),
];
