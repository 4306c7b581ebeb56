import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
  XML,
} from 'expo/config-plugins';

import { withAndroidResource } from './withAndroidResource';

interface PinningOptions {
  hostname: string;
  /** Base64 SHA-256 digests of SubjectPublicKeyInfo: the current key and at least one backup. */
  pins: string[];
}

const PIN_PATTERN = /^[A-Za-z0-9+/]{43}=$/;

function validatePins(pins: string[]): string[] {
  const invalidPin = pins.find((pin) => !PIN_PATTERN.test(pin));
  if (invalidPin !== undefined) {
    throw new Error(`LINTEL_API_PINS contains "${invalidPin}", not a Base64 SHA-256 digest.`);
  }
  const distinctPins = [...new Set(pins)];
  if (distinctPins.length < 2) {
    throw new Error(
      `LINTEL_API_PINS needs 2 distinct pins (current key and backup), got ${distinctPins.length}. See docs/phone-builds.md.`,
    );
  }
  return distinctPins;
}

function formatNetworkSecurityConfig({ hostname, pins }: PinningOptions): string {
  return XML.format({
    'network-security-config': {
      'base-config': { $: { cleartextTrafficPermitted: 'false' } },
      'domain-config': {
        domain: { $: { includeSubdomains: 'false' }, _: hostname },
        'pin-set': { pin: validatePins(pins).map((pin) => ({ $: { digest: 'SHA-256' }, _: pin })) },
      },
    },
  });
}

/**
 * Pins the API host in the operating system's TLS stack and refuses cleartext. The pins are
 * validated inside the mods, so `expo prebuild` requires them and `expo export` does not.
 */
export const withCertificatePinning: ConfigPlugin<PinningOptions> = (config, options) => {
  config = withInfoPlist(config, (modConfig) => {
    const identities = validatePins(options.pins).map((pin) => ({ 'SPKI-SHA256-BASE64': pin }));
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
      NSPinnedDomains: { [options.hostname]: { NSPinnedLeafIdentities: identities } },
    };
    return modConfig;
  });

  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });

  return withAndroidResource(config, {
    resourcePath: 'xml/network_security_config.xml',
    getContents: () => formatNetworkSecurityConfig(options),
  });
};
