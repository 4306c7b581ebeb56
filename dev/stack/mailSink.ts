import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './network';
import type { Service } from './serviceGroup';

const RETAINED_MAIL_COUNT = 1_000;
const SIGN_IN_CODE_PATTERN = /(?<![\w#-])\d{6}(?![\w-])/;

export interface ReceivedMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string | null;
  signInCode: string | null;
  receivedAt: string;
}

export interface MailSink extends Service {
  port: number;
  /** Newest first. */
  mails: ReceivedMail[];
}

/** Starts an SMTP server on loopback that keeps messages in memory and relays nothing. */
export async function startMailSink(port: number): Promise<MailSink> {
  const mails: ReceivedMail[] = [];
  let lastId = 0;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, onDone) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          mails.unshift({
            id: ++lastId,
            to: address.toLowerCase(),
            subject,
            text,
            html: html || null,
            signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null,
            receivedAt: new Date().toISOString(),
          });
        }
        mails.splice(RETAINED_MAIL_COUNT);
        onDone();
      }, onDone);
    },
  });
  // A client that disconnects in mid-transaction emits an error, which must not end the stack.
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));
  return {
    port: await listenOnLoopback(smtpServer.server, port),
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
