import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';

import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { buildSendFrame, connectMember } from '../support/chat';
import { createMember, createUniqueEmail } from '../support/factories';
import { createClientAddress } from '../support/isolatedApi';
import { zipWithDeclaredSize } from '../support/zipFiles';
import { POLL_OPTIONS } from './support/connections';
import { createDeployment } from './support/deployment';
import {
  buildFileForm,
  MULTIPART_START,
  MULTIPART_TYPE,
  openPost,
} from './support/httpClient';

const MEGABYTE = 2 ** 20;

const deployment = await createDeployment();
afterAll(deployment.dispose);
const api = await deployment.startInstance();

test.each([
  ['/logs', '256 KB', MEGABYTE / 4, 'application/json', '"'],
  ['/media', '10 MB', 10 * MEGABYTE, MULTIPART_TYPE, MULTIPART_START],
  ['/imports', '20 MB', 20 * MEGABYTE, MULTIPART_TYPE, MULTIPART_START],
])(
  '%s refuses a body over %s without waiting for its end',
  async (path, expectedLimit, maxBytes, contentType, bodyStart) => {
    const upload = openPost(
      api.url + path,
      await createMember(api),
      contentType,
    );

    upload.write(bodyStart + 'x'.repeat(maxBytes + 100));

    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
    expect((await json(response)).error.message).toContain(expectedLimit);
  },
);

test.each([
  [
    '/media',
    '50 megapixels',
    () =>
      sharp({
        create: { width: 7100, height: 7100, channels: 3, background: 'red' },
      })
        .jpeg()
        .toBuffer(),
  ],
  ['/imports', '200000 rows', () => `Artist,Album\n${'a,b\n'.repeat(200_001)}`],
  [
    '/imports',
    '200 MB unpacked',
    () => zipWithDeclaredSize('{}', 200 * MEGABYTE + 1),
  ],
])(
  '%s refuses a file of over %s',
  async (path, expectedLimit, buildContent) => {
    const member = await createMember(api);

    const { status, body } = await member.post(
      path,
      buildFileForm(await buildContent()),
    );

    expect(status).toBe(413);
    expect(body.error.message).toContain(expectedLimit);
  },
);

test('a client that sends a whole oversized file receives the 413', async () => {
  const member = await createMember(api);

  const { status } = await member.post(
    '/media',
    buildFileForm(Buffer.alloc(40 * MEGABYTE)),
  );

  expect(status).toBe(413);
});

test('a file of exactly the maximum size is read', async () => {
  const member = await createMember(api);

  const { body } = await member.post(
    '/media',
    buildFileForm(Buffer.alloc(10 * MEGABYTE)),
  );

  expect(body.error.code).toBe('invalid_image');
});

test.each([
  [5, 'codes', '/auth/code', {}],
  [15, 'wrong codes', '/auth/verify', { code: '000000' }],
  [15, 'wrong passwords', '/auth/verify', { password: 'wrong' }],
  [60, 'sign-in calls', '/auth/verify', {}],
  [600, 'writes', '/logs', {}],
])(
  'after %i %s, a 429 names the limit and has Retry-After',
  async (limit, unit, path, fields) => {
    const member = await createMember(api);
    const input = { email: createUniqueEmail(), ...fields };
    const requestHeaders = { 'x-forwarded-for': createClientAddress() };
    const sendRequest = () => member.post(path, input, requestHeaders);
    const responses = await Promise.all(
      Array.from({ length: limit }, sendRequest),
    );
    expect(responses.map(response => response.status)).not.toContain(429);

    const { status, body, headers } = await sendRequest();

    expect(status).toBe(429);
    expect(body.error.message).toContain(`${limit} ${unit}`);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  },
);

test('socket frames count towards the write limit', async () => {
  const member = await createMember(api);
  const connection = await connectMember(api.url, member);

  for (let index = 0; index < 600; index += 1) {
    connection.sendFrame(buildSendFrame(randomUUID()));
  }
  await expect.poll(() => connection.frames, POLL_OPTIONS).toHaveLength(600);

  expect((await member.post('/logs', {})).status).toBe(429);
});

test('a socket that never reads its frames is disconnected', async () => {
  const { socket } = await connectMember(api.url, await createMember(api));
  // The error frame repeats the id, so each one adds 16 KB to the server's send buffer.
  const frame = JSON.stringify({ id: 'x'.repeat(16_000) });
  const sendFrames = async () => {
    for (let index = 0; index < 5000; index += 1) {
      await promisify(socket.send).call(socket, frame);
    }
  };

  socket.pause();

  await expect(sendFrames()).rejects.toThrow();
});
