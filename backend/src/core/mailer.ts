import { createTransport } from 'nodemailer';

import { AppError } from './errors';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Throws `mail_unavailable` if the message is not accepted for delivery. */
  sendMail(mail: Mail): Promise<void>;
}

export const createSmtpMailer = (smtpUrl: string, from: string): Mailer => {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async mail => {
      try {
        await transport.sendMail({ from, ...mail });
      } catch (cause) {
        throw new AppError(
          'mail_unavailable',
          'The SMTP server did not accept the message',
          { cause },
        );
      }
    },
  };
};
