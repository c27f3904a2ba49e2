import { expect, test } from 'vitest';

import { createTestApi } from '../support/testApi';

const api = await createTestApi();

const buildPost = (payload, contentType = 'application/json') => ({
  method: 'POST',
  url: '/auth/refresh',
  headers: { 'content-type': contentType },
  payload,
});

test.each([
  ['an unknown route', { url: '/unknown' }, 404, 'not_found'],
  [
    "an unknown album's reviews",
    { url: '/catalogue/albums/1/reviews' },
    404,
    'not_found',
  ],
  ['a malformed id', { url: '/catalogue/albums/abc' }, 404, 'not_found'],
  [
    'a malformed URL',
    { url: '/catalogue/albums/%E0%A4%A' },
    400,
    'validation_failed',
  ],
  [
    'a malformed cursor',
    { url: '/catalogue/albums/1/reviews?cursor=abc' },
    400,
    'invalid_cursor',
  ],
  [
    'a page size over 100',
    { url: '/catalogue/albums/1/reviews?limit=101' },
    400,
    'validation_failed',
  ],
  ['/chat without an upgrade', { url: '/chat' }, 400, 'validation_failed'],
  ['malformed JSON', buildPost('{'), 400, 'validation_failed'],
  [
    'a body over 256 KB',
    buildPost(`"${'x'.repeat(256 * 1024)}"`),
    413,
    'payload_too_large',
  ],
  [
    'a body that is not JSON',
    buildPost('a=1', 'text/plain'),
    415,
    'unsupported_media_type',
  ],
])(
  '%s gets the error envelope',
  async (_description, request, expectedStatus, expectedCode) => {
    const response = await api.server.inject(request);

    expect(response.statusCode).toBe(expectedStatus);
    expect(response.json().error).toMatchObject({
      code: expectedCode,
      message: expect.any(String),
    });
  },
);
