import { execFile } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export interface Certificate {
  certificatePath: string;
  keyPath: string;
  cert: Buffer;
  key: Buffer;
  /** Base64 SHA-256 of the SubjectPublicKeyInfo. */
  publicKeyPin: string;
}

/** Writes a temporary self-signed certificate for localhost and 127.0.0.1. */
export async function createLoopbackCertificate(outputDirectory: string): Promise<Certificate> {
  const certificatePath = path.join(outputDirectory, 'fullchain.pem');
  const keyPath = path.join(outputDirectory, 'privkey.pem');
  await mkdir(outputDirectory, { recursive: true });
  await promisify(execFile)('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '7', '-subj', '/CN=localhost'],
    ...['-addext', 'subjectAltName=DNS:localhost,IP:127.0.0.1'],
    ...['-keyout', keyPath, '-out', certificatePath],
  ]);
  const cert = await readFile(certificatePath);
  const publicKey = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  return {
    certificatePath,
    keyPath,
    cert,
    key: await readFile(keyPath),
    publicKeyPin: createHash('sha256').update(publicKey).digest('base64'),
  };
}
