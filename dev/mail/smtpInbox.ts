import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Mail } from '@fullspin/backend/core/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../ports';

export interface ReceivedMail extends Mail {
  receivedAt: Date;
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It keeps every message in memory and relays none. */
export const startSmtpInbox = async (): Promise<SmtpInbox> => {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join();
        mails.push({ to, subject, text, receivedAt: new Date() });
        callback();
      }, callback);
    },
  });
  // A client that resets its connection emits `error`, which would end the process.
  smtpServer.on('error', error => console.warn(`SMTP: ${error.message}`));
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
