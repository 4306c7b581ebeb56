import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { createLoopbackCertificate } from '../stack/certificates';
import { ServiceGroup, type Service } from '../stack/serviceGroup';
import { startFakeApns } from './fakeApns';
import { startFakeFcm } from './fakeFcm';
import type { PushLog } from './pushServer';

const APNS_ACCOUNT = { teamId: 'FAKETEAM01', keyId: 'FAKEKEY001', bundleId: 'app.lintel.mobile' };
const FCM_ACCOUNT = { projectId: 'lintel-fake', clientEmail: 'push@lintel-fake.example.com' };

export interface PushServers extends Service {
  log: PushLog;
  /** The variables that make the server's real senders use these fakes. */
  backendEnvironment: Record<string, string>;
}

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Starts both fakes over TLS on free loopback ports, with new credentials. */
export async function startPushServers(keyDirectory: string): Promise<PushServers> {
  const apnsKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const fcmKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const certificate = await createLoopbackCertificate(keyDirectory);
  const log: PushLog = { accepted: [], rejected: [] };
  const options = { certificate, log };
  const servers = new ServiceGroup();
  const apns = servers.add(
    await startFakeApns({ ...APNS_ACCOUNT, publicKey: apnsKeys.publicKey }, options),
  );
  const fcm = servers.add(
    await startFakeFcm({ ...FCM_ACCOUNT, publicKey: fcmKeys.publicKey }, options),
  );

  return {
    log,
    stop: () => servers.stop(),
    backendEnvironment: {
      SSL_CERT_FILE: certificate.certificatePath,
      APP_BUNDLE_ID: APNS_ACCOUNT.bundleId,
      APPLE_TEAM_ID: APNS_ACCOUNT.teamId,
      APNS_KEY_ID: APNS_ACCOUNT.keyId,
      APNS_PRIVATE_KEY: exportPem(apnsKeys.privateKey),
      APNS_URL: apns.url,
      APNS_SANDBOX_URL: apns.url,
      FCM_URL: fcm.url,
      FCM_SERVICE_ACCOUNT: JSON.stringify({
        type: 'service_account',
        project_id: FCM_ACCOUNT.projectId,
        client_email: FCM_ACCOUNT.clientEmail,
        private_key_id: 'fake',
        private_key: exportPem(fcmKeys.privateKey),
        token_uri: `${fcm.url}/token`,
      }),
    },
  };
}
