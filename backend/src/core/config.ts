import { z } from 'zod';

const TOKEN_SECRET_MIN_LENGTH = 32;
const TOKEN_SECRET_MIN_DISTINCT_COUNT = 8;

export const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\/./, 'must be an smtp:// or smtps:// URL')
    .refine(
      URL.canParse,
      'must be a valid URL, with its password percent-encoded',
    ),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  TOKEN_SECRET: z
    .string()
    .refine(
      secret =>
        secret.length >= TOKEN_SECRET_MIN_LENGTH &&
        new Set(secret).size >= TOKEN_SECRET_MIN_DISTINCT_COUNT,
      `must be at least ${TOKEN_SECRET_MIN_LENGTH} random characters (openssl rand -hex 32)`,
    ),
  MEDIA_DIR: z.string(),
  TRUST_PROXY: z.coerce
    .number('must be a number of proxies')
    .int()
    .min(0)
    .default(0),
});
export type Config = z.infer<typeof configSchema>;

/** Parses `environment` with `schema`. An empty variable counts as unset. */
export const parseConfig = <Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> => {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    { error: issue => (issue.input === undefined ? 'is not set' : undefined) },
  );
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
};
