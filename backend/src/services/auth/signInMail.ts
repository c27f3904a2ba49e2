import { SIGN_IN_CODE_TTL_MINUTES } from '@fullspin/contract/auth';
import type { Language } from '@fullspin/contract/languages';

import type { Mail } from '../../core/mailer';

export const SIGN_IN_MAIL_TEMPLATES: Record<
  Language,
  (code: string) => Omit<Mail, 'to'>
> = {
  en: code => ({
    subject: `${code} is your Fullspin code`,
    text: [
      `Your Fullspin code is ${code}.`,
      `It works once, within ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this message.",
    ].join('\n\n'),
  }),
  es: code => ({
    subject: `${code} es tu código de Fullspin`,
    text: [
      `Tu código de Fullspin es ${code}.`,
      `Sirve una sola vez y caduca en ${SIGN_IN_CODE_TTL_MINUTES} minutos.`,
      'Si no lo has pedido, puedes ignorar este mensaje.',
    ].join('\n\n'),
  }),
};
