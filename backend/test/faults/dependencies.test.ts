import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, afterEach, expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, createUniqueEmail, postLog } from '../support/factories';
import { SMALL_PNG } from '../support/images';
import { createDeployment } from './support/deployment';
import { buildFileForm } from './support/httpClient';
import { startTcpProxy } from './support/tcpProxy';

const deployment = await createDeployment();
afterAll(deployment.dispose);
const { hostname, port } = new URL(deployment.settings.SMTP_URL);
const smtpProxy = await startTcpProxy({ host: hostname, port });
afterAll(smtpProxy.stop);
afterEach(smtpProxy.endOutage);
const mediaDirectory = path.join(deployment.settings.MEDIA_DIR, 'media');
const api = await deployment.startInstance({
  SMTP_URL: `smtp://${smtpProxy.host}`,
  MEDIA_DIR: mediaDirectory,
});

// Unlike a permission bit, a file in place of the directory also stops root.
const breakStorage = () => writeFile(mediaDirectory, '');
const resetStorage = () => rm(mediaDirectory, { recursive: true, force: true });
afterEach(resetStorage);

const requestCode = email => api.guest.post('/auth/code', { email });

test('with SMTP down, a code request gets mail_unavailable', async () => {
  smtpProxy.startOutage();

  expect(await requestCode(createUniqueEmail())).toMatchObject({
    status: 503,
    body: { error: { code: 'mail_unavailable' } },
  });
});

test('unsent codes do not count towards the limit', async () => {
  const email = createUniqueEmail();
  smtpProxy.startOutage();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

  smtpProxy.endOutage();

  expect((await requestCode(email)).status).toBe(204);
});

test('an unsent code leaves the delivered one valid', async () => {
  const email = createUniqueEmail();
  await requestCode(email);
  const code = deployment.getLatestCode(email);

  smtpProxy.startOutage();
  await requestCode(email);

  expect((await api.guest.post('/auth/verify', { email, code })).status).toBe(
    200,
  );
});

test('an avatar gets storage_unavailable until storage is writable again', async () => {
  const member = await createMember(api);
  const uploadAvatar = () => member.post('/media', buildFileForm(SMALL_PNG));

  await breakStorage();
  expect(await uploadAvatar()).toMatchObject({
    status: 503,
    body: { error: { code: 'storage_unavailable' } },
  });

  await resetStorage();
  expect((await uploadAvatar()).status).toBe(200);
});

test('logging works without SMTP and storage', async () => {
  const member = await createMember(api);
  smtpProxy.startOutage();
  await breakStorage();

  const log = await postLog(member, await createAlbum(api), { stars: 4 });

  expect((await member.get('/diary')).body.items).toEqual([log]);
});

test('an export that cannot read the avatar gets storage_unavailable', async () => {
  const member = await createMember(api);
  const { body: avatar } = await member.post(
    '/media',
    buildFileForm(SMALL_PNG),
  );
  await member.patch('/profile', avatar);
  await resetStorage();

  await breakStorage();

  expect(await member.get('/account/export')).toMatchObject({
    status: 503,
    body: { error: { code: 'storage_unavailable' } },
  });
});
