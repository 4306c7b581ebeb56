import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { API_HOST, ROOT_DIRECTORY, runExpoCommand } from './expoCommand';

const PINS = [1, 2].map((byte) => Buffer.alloc(32, byte).toString('base64'));
const GOOGLE_SERVICES = { project_info: { project_id: 'lintel-check' } };
const GENERATED_PATHS = /^(frontend|dev\/phone)\/(ios|android|node_modules|\.expo)$/;

// Prebuild edits package.json and writes ios/ and android/, so it runs in a copy.
const copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lintel-prebuild-'));
const releaseDirectory = path.join(copyDirectory, 'frontend');
const developmentDirectory = path.join(copyDirectory, 'dev/phone');

function copyProject(): void {
  for (const entry of ['package.json', 'design', 'frontend', 'dev/phone']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, entry), path.join(copyDirectory, entry), {
      recursive: true,
      filter: (source) => !GENERATED_PATHS.test(path.relative(ROOT_DIRECTORY, source)),
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  fs.writeFileSync(
    path.join(releaseDirectory, 'google-services.json'),
    JSON.stringify(GOOGLE_SERVICES),
  );
}

function runPrebuild(
  directory: string,
  platform: string,
  settings: Record<string, string>,
): ReturnType<typeof runExpoCommand> {
  const template = path.join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz');
  const options = ['--no-install', '--clean', '--platform', platform, '--template', template];
  return runExpoCommand(['expo', 'prebuild', ...options], directory, settings);
}

function readFile(relativePath: string, directory = releaseDirectory): string {
  return fs.readFileSync(path.join(directory, relativePath), 'utf8');
}

// The parser returns objects without a prototype, which deepEqual distinguishes.
function readPlist(relativePath: string): Record<string, unknown> {
  return JSON.parse(JSON.stringify(plist.parse(readFile(relativePath))));
}

function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(releaseDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

async function readPermissions(expectedNode: 'remove' | undefined): Promise<string[]> {
  return ((await readManifest()).manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === expectedNode)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function resolveAutolinking(directory: string, command: string, platform: string): string {
  const options = [command, '--platform', platform, '--json'];
  const result = runExpoCommand(['expo-modules-autolinking', ...options], directory);
  assert.ok(result.isSuccess, result.stderr);
  return result.stdout;
}

function assertIncludesAll(actual: string | string[], expectedItems: string[]): void {
  assert.deepEqual(
    expectedItems.filter((item) => !actual.includes(item)),
    [],
  );
}

before(copyProject);
after(() => fs.rmSync(copyDirectory, { recursive: true }));

describe('release prebuild with invalid settings', () => {
  const cases: [string, string, Record<string, string>, RegExp][] = [
    ['no pins', 'ios', { LINTEL_API_PINS: '' }, /needs 2 distinct pins/],
    ['no pins', 'android', { LINTEL_API_PINS: '' }, /needs 2 distinct pins/],
    ['no backup pin', 'ios', { LINTEL_API_PINS: `${PINS[0]},${PINS[0]}` }, /got 1/],
    ['a malformed pin', 'ios', { LINTEL_API_PINS: `${PINS[0]},abc` }, /not a Base64 SHA-256/],
    ['a cleartext URL', 'ios', { LINTEL_API_URL: `http://${API_HOST}` }, /Expected the https/],
  ];
  for (const [name, platform, settings, expectedError] of cases) {
    it(`fails on ${platform} with ${name}`, () => {
      const result = runPrebuild(releaseDirectory, platform, settings);
      assert.equal(result.isSuccess, false);
      assert.match(result.stderr, expectedError);
    });
  }
});

describe('release prebuild', () => {
  before(() => {
    const result = runPrebuild(releaseDirectory, 'all', { LINTEL_API_PINS: PINS.join(',') });
    assert.ok(result.isSuccess, result.stderr);
  });

  it('declares the iOS background modes', () => {
    const modes = readPlist('ios/Lintel/Info.plist').UIBackgroundModes as string[];
    assert.deepEqual(modes.toSorted(), ['audio', 'remote-notification', 'voip']);
  });

  it('declares the iOS push and universal link entitlements', () => {
    assert.deepEqual(readPlist('ios/Lintel/Lintel.entitlements'), {
      'aps-environment': 'production',
      'com.apple.developer.associated-domains': [`applinks:${API_HOST}`],
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('pins both keys and refuses cleartext on iOS', () => {
    const identities = PINS.map((pin) => ({ 'SPKI-SHA256-BASE64': pin }));
    assert.deepEqual(readPlist('ios/Lintel/Info.plist').NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
      NSPinnedDomains: { [API_HOST]: { NSPinnedLeafIdentities: identities } },
    });
  });

  it('localizes the iOS permission prompts', () => {
    for (const language of ['en', 'es', 'fr']) {
      assertIncludesAll(readFile(`ios/Lintel/Supporting/${language}.lproj/InfoPlist.strings`), [
        'NSMicrophoneUsageDescription',
        'NSLocationWhenInUseUsageDescription',
      ]);
    }
  });

  it('pins both keys and refuses cleartext on Android', async () => {
    const application = await readApplication();
    assert.equal(application.$['android:networkSecurityConfig'], '@xml/network_security_config');
    assertIncludesAll(readFile('android/app/src/main/res/xml/network_security_config.xml'), [
      '<base-config cleartextTrafficPermitted="false"/>',
      `<domain includeSubdomains="false">${API_HOST}</domain>`,
      ...PINS.map((pin) => `<pin digest="SHA-256">${pin}</pin>`),
    ]);
  });

  it('requests the Android call permissions', async () => {
    assertIncludesAll(await readPermissions(undefined), [
      'FOREGROUND_SERVICE_MICROPHONE',
      'FOREGROUND_SERVICE_PHONE_CALL',
      'MANAGE_OWN_CALLS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'USE_FULL_SCREEN_INTENT',
    ]);
  });

  it('removes the Android camera and overlay permissions', async () => {
    const blockedPermissions = ['CAMERA', 'SYSTEM_ALERT_WINDOW'];
    const requestedPermissions = await readPermissions(undefined);
    assertIncludesAll(await readPermissions('remove'), blockedPermissions);
    assert.ok(blockedPermissions.every((name) => !requestedPermissions.includes(name)));
  });

  it('removes the FCM service of react-native-notifications', async () => {
    const service = (await readApplication()).service?.find(({ $ }) =>
      $['android:name'].endsWith('.FcmInstanceIdListenerService'),
    );
    assert.equal(service?.$['tools:node'], 'remove');
  });

  it('keeps the main activity behind the lock screen', () => {
    assert.doesNotMatch(readFile('android/app/src/main/AndroidManifest.xml'), /showWhenLocked/);
  });

  it('verifies the Android invite link', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());
    const filter = activity['intent-filter']?.find(({ $ }) => $?.['android:autoVerify'] === 'true');
    assert.deepEqual(
      { ...filter?.data?.[0]?.$ },
      { 'android:scheme': 'https', 'android:host': API_HOST, 'android:pathPrefix': '/invite' },
    );
  });

  it('configures Firebase and the notification icon', () => {
    assert.deepEqual(JSON.parse(readFile('android/app/google-services.json')), GOOGLE_SERVICES);
    assert.match(readFile('android/app/build.gradle'), /com\.google\.gms\.google-services/);
    assert.ok(readFile('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'));
  });

  it('requires Android 8, the minimum of Core-Telecom', () => {
    assert.match(readFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  });
});

describe('development prebuild', () => {
  it('needs neither pins nor push keys', () => {
    const result = runPrebuild(developmentDirectory, 'all', {});
    assert.ok(result.isSuccess, result.stderr);
    assert.doesNotMatch(readFile('android/app/build.gradle', developmentDirectory), /google-serv/);
  });
});

for (const directory of [releaseDirectory, developmentDirectory]) {
  describe(`autolinking in ${path.relative(copyDirectory, directory)}`, () => {
    it('links call-ui and its app delegate subscriber on iOS', () => {
      assertIncludesAll(resolveAutolinking(directory, 'resolve', 'apple'), [
        '"CallUiModule"',
        '"CallUiAppDelegateSubscriber"',
      ]);
    });

    it('links call-ui on Android', () => {
      assertIncludesAll(resolveAutolinking(directory, 'resolve', 'android'), [
        '"app.lintel.callui.CallUiModule"',
      ]);
    });

    it('links the patched react-native-notifications and WebRTC on Android', () => {
      assertIncludesAll(resolveAutolinking(directory, 'react-native-config', 'android'), [
        'new RNNotificationsPackage(getApplication())',
        'new WebRTCModulePackage()',
      ]);
    });
  });
}
