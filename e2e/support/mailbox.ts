import { randomUUID } from 'node:crypto';

import type { ReceivedMail } from '../../dev/stack/mailSink';
import { waitUntil } from '../../dev/stack/waitUntil';
import { readInspector } from './server';

const DELIVERY_TIMEOUT_MS = 15_000;

export function createEmailAddress(name = 'user'): string {
  return `${name.split(' ')[0]?.toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;
}

export class Mailbox {
  constructor(
    private readonly readMails: () => Promise<ReceivedMail[]> = () => readInspector('mails'),
  ) {}

  /** Resolves to the newest matching mail to `address`. */
  async waitForMail(
    address: string,
    isMatch: (mail: ReceivedMail) => boolean = () => true,
  ): Promise<ReceivedMail> {
    return waitUntil(
      `a matching mail to ${address} arrives`,
      async () => (await this.readMails()).find((mail) => mail.to === address && isMatch(mail)),
      DELIVERY_TIMEOUT_MS,
    );
  }

  async waitForSignInCode(address: string): Promise<string> {
    const mail = await this.waitForMail(address, ({ signInCode }) => signInCode !== null);
    return String(mail.signInCode);
  }
}
