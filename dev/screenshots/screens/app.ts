import { fillField, type Step, suspendTimeouts, waitForText } from '../screen';
import { defineAppScreen as define } from './defineAppScreen';

const AT_GATE = { position: { latitude: 40.71262, longitude: -74.006 } };
const OUT_OF_RANGE_OPTIONS = { position: { latitude: 41, longitude: -74 } };

const waitForHome = waitForText('Recent');
const waitForError = waitForText("Couldn't load this");
const waitForSkeleton: Step = (page) => page.getByLabel('Loading').first().waitFor();
const disconnectNetwork: Step = async (page) => {
  await page.context().setOffline(true);
  await page
    .getByText(/offline/i)
    .first()
    .waitFor();
};

export const APP_SCREENS = [
  define('welcome', '/', [waitForText('Send me a code')]),
  define('sign-in-code', '/code?email=sam@example.com', [fillField('6-digit code', '482')]),
  define('sign-in-password', '/password', ['Sign in', waitForText('Enter your password.')]),
  define('permissions', '/?fake', [waitForText('Never miss')], {
    isOnboarded: false,
    permission: 'undetermined',
  }),
  define('invitations', '/?fake=invited', [waitForText("You're invited")]),
  define('no-property', '/?fake=unlinked', [waitForText('No property linked')]),
  define('home', '/?fake', [waitForHome]),
  define('home-arrival', '/?fake', [waitForHome, waitForText('Nearby ·')], AT_GATE),
  define('home-switcher', '/?fake=two-properties', [
    /^Switch property/,
    waitForText('Your properties'),
  ]),
  define('guest-arrival', '/?fake=guest-waiting', [waitForText('Let them in')]),
  define('passes', '/passes?fake', [waitForText('Plumber')]),
  define('pass-form', '/passes/new?fake', [
    fillField('Who is it for?', 'Birthday guests'),
    'Custom',
  ]),
  define('pass-qr', '/passes/pass-parents?fake', [waitForText('Activity')]),
  define('pass-pin', '/passes/pass-walker?fake', [waitForText('Denied')]),
  define('history', '/history?fake', [waitForText('Answered')]),
  define('history-call', '/history?fake', [/Answered/, waitForText('Call length')]),
  define('household', '/household?fake', [waitForText('Robin')]),
  define('household-invite', '/household?fake', ['Invite', waitForText('Their e-mail')]),
  define('household-remove', '/household?fake', [
    /Robin/,
    'Remove from household',
    waitForText('Remove Robin?'),
  ]),
  define('settings', '/settings?fake', [waitForText('sam@example.com')]),
  define('do-not-disturb', '/settings/do-not-disturb?fake', [
    (page) => page.getByRole('switch', { name: /^Schedule/ }).click(),
    waitForText('Silent from'),
  ]),
  define('phones', '/settings/phones?fake', [waitForText('Pixel 9')]),
  define('ring-test', '/settings/ring-test?fake', [waitForText('Will your phone ring?')]),
  define('delete-data', '/settings/delete-data?fake', [waitForText('loses access too')]),
];

export const APP_STATES = [
  define('welcome-invalid', '/', ['Send me a code', waitForText('Enter a valid')]),
  define('invite-other-account', '/invite?fake&email=jo@example.com', [
    waitForText('someone else'),
  ]),
  define('home-away', '/?fake', [waitForHome, waitForText('Nothing nearby')], OUT_OF_RANGE_OPTIONS),
  define('home-opened', '/?fake', [
    waitForHome,
    suspendTimeouts,
    'Open Lobby door',
    waitForText('Opened'),
  ]),
  define('home-open-failed', '/?fake&fail=POST /entrances', [
    waitForHome,
    suspendTimeouts,
    'Open Lobby door',
    (page) => page.getByRole('alert').first().waitFor(),
  ]),
  define('home-cannot-ring', '/?fake', [waitForText("Calls can't ring")], { permission: 'denied' }),
  define('home-empty', '/?fake=empty', [waitForText('No entrances yet')]),
  define('home-loading', '/?fake&hang=/entrances', [
    waitForText('Do Not Disturb'),
    waitForSkeleton,
  ]),
  define('home-error', '/?fake&fail=/entrances', [waitForError]),
  define('home-offline', '/?fake', [waitForHome, disconnectNetwork, waitForText("can't open")]),
  define('passes-empty', '/passes?fake=empty', [waitForText('Expecting someone?')]),
  define('passes-loading', '/passes?fake&hang=/passes', [waitForText('New'), waitForSkeleton]),
  define('passes-error', '/passes?fake&fail=/passes', [waitForError]),
  define('passes-offline', '/passes?fake', [waitForText('Plumber'), disconnectNetwork]),
  define('passes-delivery', '/passes?fake', [
    /^Choose entrances/,
    waitForText('Opens each entrance'),
  ]),
  define('pass-form-invalid', '/passes/new?fake', ['PIN', 'Create PIN', waitForText('Say who')]),
  define('pass-form-weekly', '/passes/new?fake', [
    (page) => page.getByRole('switch').click(),
    waitForText('30 days'),
  ]),
  define('pass-revoke', '/passes/pass-parents?fake', ['Revoke pass', waitForText('stops working')]),
  define('pass-expired', '/passes/pass-plumber?fake', [waitForText('no longer opens')]),
  define('pass-missing', '/passes/unknown?fake', [waitForText("isn't available")]),
  define('history-refusal', '/history?fake', [/Denied/, waitForText("Why it didn't open")]),
  define('history-two-properties', '/history?fake=two-properties', [waitForText('Answered')]),
  define('history-empty', '/history?fake=empty', [waitForText('Nothing here yet')]),
  define('history-loading', '/history?fake&hang=/history', [
    waitForText('Unlocks'),
    waitForSkeleton,
  ]),
  define('history-error', '/history?fake&fail=/history', [waitForError]),
  define('history-offline', '/history?fake', [waitForText('Answered'), disconnectNetwork]),
  define('household-invitation', '/household?fake', [/alex@example/, waitForText('Resend invite')]),
  define('household-alone', '/household?fake=empty', [waitForText('Just you')]),
  define('household-full', '/household?fake=full', [waitForText('Kim')]),
  define('household-staff', '/household?fake=staff', [waitForText('Robin')]),
  define('household-error', '/household?fake&fail=/household', [waitForError]),
  define('settings-name', '/settings?fake', [/^Edit your name/, waitForText('household sees it')]),
  define('settings-language', '/settings?fake', [/^Language/, waitForText('Español')]),
  define('settings-password', '/settings?fake', [/password/, waitForText('New password')]),
  define('settings-sign-out', '/settings?fake', [
    'Sign out',
    waitForText('Sign out of this phone?'),
  ]),
  define(
    'ring-test-blocked',
    '/settings/ring-test?fake',
    ['Ring this phone', waitForText('Notifications are off')],
    { permission: 'denied' },
  ),
  define('delete-data-confirm', '/settings/delete-data?fake', [
    'Delete my data',
    waitForText('for good?'),
  ]),
];
