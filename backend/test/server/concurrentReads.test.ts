import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';

const api = await createTestApi();
const album = await createAlbum(api);

// Each member has another rating, and follows all the members before them.
const members = [];
for (const stars of [1, 2, 3, 4, 5]) {
  const member = await createMember(api);
  for (const followee of members) {
    await member.post('/follows', { userId: followee.id });
  }
  await postLog(member, album, { stars });
  await postLog(member, await createAlbum(api), { review: { body: 'Good' } });
  members.push(member);
}
await members[0].post('/blocks', { userId: members[2].id });

const getBody = async (member, url) => (await member.get(url)).body;

test.each([
  ['profile', '/profile'],
  ['album', `/catalogue/albums/${album.id}`],
  ['Diary', '/diary'],
  ['Feed', '/feed?limit=3'],
])('concurrent requests each get their own %s', async (_name, url) => {
  const expectedBodies = [];
  for (const member of members) {
    expectedBodies.push(await getBody(member, url));
  }

  const bodies = await Promise.all(members.map(member => getBody(member, url)));

  expect(bodies).toEqual(expectedBodies);
  expect(new Set(bodies.map(body => JSON.stringify(body))).size).toBe(
    members.length,
  );
});

test('an unknown album does not affect a concurrent request', async () => {
  const responses = await Promise.all(
    ['999999', album.id].map(id => api.guest.get(`/catalogue/albums/${id}`)),
  );

  expect(responses.map(response => response.status)).toEqual([404, 200]);
});
