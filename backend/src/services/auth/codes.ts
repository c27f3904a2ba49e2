import { randomInt } from 'node:crypto';

import {
  type RequestCodeInput,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@fullspin/contract/auth';

import { AppError } from '../../core/errors';
import type { AppContext } from '../context';
import { consumeSignInLimit, refundSignInLimit } from '../rateLimits';
import { SIGN_IN_MAIL_TEMPLATES } from './signInMail';

const MAX_ATTEMPT_COUNT = 5;

const hashCode = (context: AppContext, email: string, code: string): string =>
  context.tokenCodec.hashSecret(`${email}:${code}`);

/** Mails a new code to `email`. It replaces any earlier one only once the mail is accepted. */
export const sendSignInCode = async (
  context: AppContext,
  { email, language }: RequestCodeInput,
): Promise<void> => {
  await consumeSignInLimit(context, 'codeRequest', email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await context.mailer.sendMail({
      to: email,
      ...SIGN_IN_MAIL_TEMPLATES[language](code),
    });
  } catch (error) {
    await refundSignInLimit(context, 'codeRequest', email);
    throw error;
  }
  const columns = {
    code_hash: hashCode(context, email, code),
    attempt_count: 0,
    expires_at: new Date(
      Date.now() + SIGN_IN_CODE_TTL_MINUTES * 60_000,
    ).toISOString(),
  };
  await context.db
    .insertInto('sign_in_codes')
    .values({ email, ...columns })
    .onConflict(conflict => conflict.column('email').doUpdateSet(columns))
    .execute();
};

/** Consumes the code of `email`. Throws `invalid_code` unless `code` matches it. */
export const redeemSignInCode = async (
  context: AppContext,
  email: string,
  code: string,
): Promise<void> => {
  const createInvalidCodeError = (): AppError =>
    new AppError(
      'invalid_code',
      `code is wrong, expired, used or past its ${MAX_ATTEMPT_COUNT} attempts`,
    );

  // Both counters are incremented before the comparison, so parallel guesses cannot exceed them.
  await consumeSignInLimit(context, 'wrongCode', email);
  await context.db
    .updateTable('sign_in_codes')
    .set(eb => ({ attempt_count: eb('attempt_count', '+', 1) }))
    .where('email', '=', email)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', new Date().toISOString())
    .returning('email')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  await context.db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('code_hash', '=', hashCode(context, email, code))
    .returning('email')
    .executeTakeFirstOrThrow(createInvalidCodeError);
  await refundSignInLimit(context, 'wrongCode', email);
};
