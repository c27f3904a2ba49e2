import { expect, test } from 'vitest';

import { configSchema, parseConfig } from '../../src/core/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/fullspin',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Fullspin <hello@example.com>',
  TOKEN_SECRET: '3f9a1c7e5b2d8046a1c7e5b2d80463f9',
  MEDIA_DIR: 'media',
};

test('the required settings are enough', () => {
  expect(parseConfig(configSchema, REQUIRED_SETTINGS)).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 0,
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named', name => {
  expect(() =>
    parseConfig(configSchema, { ...REQUIRED_SETTINGS, [name]: '' }),
  ).toThrow(`${name} is not set`);
});

test.each([
  ['TOKEN_SECRET', 'short'],
  ['TOKEN_SECRET', 'a'.repeat(64)],
  ['DATABASE_URL', 'mysql://localhost/fullspin'],
  ['SMTP_URL', 'localhost:25'],
  ['SMTP_URL', 'smtp://user:pass/word@localhost'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
])('an invalid %s is named: %s', (name, value) => {
  expect(() =>
    parseConfig(configSchema, { ...REQUIRED_SETTINGS, [name]: value }),
  ).toThrow(`${name} must`);
});
