import { createSmtpMailer } from '@fullspin/backend/core/mailer';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { INBOX_PATH, registerInboxPage } from '../mail/inboxPage';
import { startSmtpInbox } from '../mail/smtpInbox';

const renderInboxWith = async mail => {
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.stop);
  const server = Fastify();
  registerInboxPage(server, inbox.mails);
  await createSmtpMailer(inbox.smtpUrl, 'fullspin@example.com').sendMail({
    to: 'member@example.com',
    ...mail,
  });
  return (await server.inject(INBOX_PATH)).body;
};

test('the page shows the subject and recipient of a mail sent by SMTP', async () => {
  const html = await renderInboxWith({
    subject: '123456 es tu código',
    text: 'Hola',
  });

  expect(html).toContain('123456 es tu código');
  expect(html).toContain('member@example.com');
});

test('markup in a mail is escaped', async () => {
  const html = await renderInboxWith({
    subject: '<b>subject</b>',
    text: '<i>text</i>',
  });

  expect(html).toContain('&lt;b&gt;subject&lt;/b&gt;');
  expect(html).toContain('&lt;i&gt;text&lt;/i&gt;');
});
