import { z } from 'zod';

import { createFieldError } from './errors';
import { languageSchema } from './languages';
import { LIMITS } from './limits';
import { profileSchema } from './profiles';
import { countCharacters, isStorableText } from './text';

export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    email =>
      email.length <= LIMITS.emailMaxLength &&
      z.regexes.html5Email.test(email) &&
      /@.+\./.test(email),
    createFieldError('invalid_email'),
  );

export const signInCodeSchema = z
  .string()
  .trim()
  .refine(
    code => /^\d{6}$/.test(code),
    createFieldError('invalid_sign_in_code'),
  );

// Passwords are not trimmed: whitespace is significant.
export const passwordSchema = z
  .string()
  .refine(isStorableText, createFieldError('invalid_characters'))
  .refine(password => password !== '', createFieldError('required'))
  .refine(
    password => countCharacters(password) <= LIMITS.passwordMaxLength,
    createFieldError('too_long', LIMITS.passwordMaxLength),
  );

export const newPasswordSchema = passwordSchema.refine(
  password => countCharacters(password) >= LIMITS.passwordMinLength,
  createFieldError('too_short', LIMITS.passwordMinLength),
);

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

export const verifySchema = z
  .object({
    email: emailSchema,
    code: signInCodeSchema.optional(),
    password: passwordSchema.optional(),
  })
  .refine(
    ({ code, password }) => (code === undefined) !== (password === undefined),
    { error: 'exactly one of code and password is required', path: ['code'] },
  );
export type VerifyInput = z.infer<typeof verifySchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signInResultSchema = tokensSchema.extend({
  profile: profileSchema.nullable(),
});
export type SignInResult = z.infer<typeof signInResultSchema>;

export const credentialsSchema = z.object({
  email: z.string(),
  hasPassword: z.boolean(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const setPasswordSchema = z
  .object({
    newPassword: newPasswordSchema,
    code: signInCodeSchema.optional(),
    currentPassword: passwordSchema.optional(),
  })
  .refine(
    ({ code, currentPassword }) =>
      (code === undefined) !== (currentPassword === undefined),
    {
      error: 'exactly one of code and currentPassword is required',
      path: ['code'],
    },
  );
export type SetPasswordInput = z.infer<typeof setPasswordSchema>;
