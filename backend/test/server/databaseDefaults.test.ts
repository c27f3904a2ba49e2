import { afterAll, expect, test, vi } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

// pg sends PGOPTIONS at connection, which has the effect of these defaults in postgresql.conf.
vi.stubEnv('PGOPTIONS', '-c datestyle=sql,dmy -c timezone=Europe/Paris');
afterAll(() => vi.unstubAllEnvs());

const api = await createTestApi();
const album = await createAlbum(api);

test("a listen date does not depend on the server's date style", async () => {
  const log = await postLog(await createMember(api), album, {
    listenedOn: '2026-03-04',
  });

  expect(log.listenedOn).toBe('2026-03-04');
});

test("a timestamp does not depend on the server's time zone", async () => {
  const member = await createMember(api);
  // The offset of Paris was then +00:09:21, which Date cannot parse.
  const addedAt = '1905-01-01T00:00:00.000Z';

  const { body } = await member.put(`/listen-later/${album.id}`, { addedAt });

  expect(body.addedAt).toBe(addedAt);
});
