import { escapeUTF8 } from 'entities';
import type { FastifyInstance } from 'fastify';

import type { ReceivedMail } from './smtpInbox';

export const INBOX_PATH = '/dev/inbox';

const renderMail = (mail: ReceivedMail): string => `
  <article>
    <h2>${escapeUTF8(mail.subject)}</h2>
    <small>${escapeUTF8(mail.to)}, ${mail.receivedAt.toLocaleTimeString()}</small>
    <p>${escapeUTF8(mail.text.trim())}</p>
  </article>`;

const renderInbox = (mails: ReceivedMail[]): string => `<!doctype html>
  <html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="refresh" content="10">
  <title>Fullspin mail inbox</title>
  <link rel="icon" href="/icon.svg">
  <style>
    body { max-width: 36rem; margin: auto; padding: 1rem; background: #000; color: #fff; font-family: system-ui; }
    article { margin: 1rem 0; padding: 0.25rem 1.25rem; border-radius: 12px; background: #111; overflow-wrap: anywhere; }
    small { color: #8e8e93; }
    p { white-space: pre-wrap; }
  </style>
  <h1>Mail inbox</h1>
  ${mails.toReversed().map(renderMail).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}`;

export const registerInboxPage = (
  server: FastifyInstance,
  mails: ReceivedMail[],
): void => {
  server.get(INBOX_PATH, (_request, reply) =>
    reply.type('text/html').send(renderInbox(mails)),
  );
};
