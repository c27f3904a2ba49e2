import { z } from 'zod';

const createPortSchema = (defaultPort: number): z.ZodType<number> =>
  z.coerce
    .number('must be a port from 1 to 65535')
    .int()
    .min(1)
    .max(65535)
    .default(defaultPort);

export const devSettingsSchema = z.object({
  PORT: createPortSchema(3000),
  WEB_PORT: createPortSchema(8080),
  RCT_METRO_PORT: createPortSchema(8081),
  // The prefix keeps `--reset` and the test logins away from every other database.
  DEV_DATABASE_NAME: z
    .string()
    .regex(
      /^fullspin_dev[a-z0-9_]{0,30}$/,
      'must be fullspin_dev, followed by at most 30 of a-z, 0-9 and _',
    )
    .default('fullspin_dev'),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;
