// The process behind the Jest screen tests: the real API, with one member who has a review and a saved album.
import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import createTemplateDatabase from '../../backend/test/support/globalSetup';
import { createIsolatedApi } from '../../backend/test/support/isolatedApi';

let templateName;
const dropTemplate = await createTemplateDatabase({
  provide: (_key, name) => (templateName = name),
});
const api = await createIsolatedApi(templateName).finally(dropTemplate);
process.once('disconnect', api.dispose);

const member = await createMember(api, { handle: 'vinyl_fan' });
const album = await createAlbum(api, { title: 'Homogenic' });
const savedAlbum = await createAlbum(api, { title: 'Kind of Blue' });
await postLog(member, album, {
  listenedOn: new Date().toISOString().slice(0, 10),
  stars: 4,
  review: { body: 'Strings over beats.' },
});
await member.put(`/listen-later/${savedAlbum.id}`, {});

const { accessToken, refreshToken } = member;
process.send({
  apiUrl: await api.server.listen({ host: '127.0.0.1', port: 0 }),
  tokens: { accessToken, refreshToken },
  album,
});
