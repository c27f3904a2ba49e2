import { expect } from '@playwright/test';

/** Waits for an unread mail to `email`, removes it from the inbox and returns its sign-in code. */
export const readMailedCode = async (api, email) => {
  const findMailIndex = () =>
    api.sentMails.findIndex(mail => mail.to === email);
  await expect
    .poll(findMailIndex, { message: `a mail to ${email}` })
    .not.toBe(-1);
  const [mail] = api.sentMails.splice(findMailIndex(), 1);
  return /\d{6}/.exec(mail.subject)[0];
};
