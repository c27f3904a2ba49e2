import { createSmtpMailer } from '../../backend/src/core/mailer';
import { startWorker } from '../../backend/src/jobs/worker';
import { createIsolatedApi } from '../../backend/test/support/isolatedApi';
import { startSmtpInbox } from '../../dev/mail/smtpInbox';

// The web server forwards each browser context's own X-Forwarded-For header.
const TRUSTED_PROXY_COUNT = 1;

/** Starts the API, its job worker and an SMTP inbox on a new database and on free ports. */
export const startBackend = async () => {
  const inbox = await startSmtpInbox();
  const api = await createIsolatedApi(
    process.env.TEMPLATE_DATABASE_NAME,
    { mailer: createSmtpMailer(inbox.smtpUrl, 'fullspin@example.com') },
    TRUSTED_PROXY_COUNT,
  );
  const url = await api.server.listen({ host: '127.0.0.1', port: 0 });
  const worker = await startWorker(api.context);
  return {
    ...api,
    url,
    sentMails: inbox.mails,
    dispose: async () => {
      await worker.stop();
      await api.dispose();
      await inbox.stop();
    },
  };
};
