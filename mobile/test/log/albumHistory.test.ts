import { selectAlbumHistory } from '../../src/redux/albumHistory';
import { albumsApi } from '../../src/redux/api/albums';
import { artistsApi } from '../../src/redux/api/artists';
import {
  ALBUM,
  buildCreation,
  NO_RESPONSE,
  startTestApp,
} from '../support/testStore';

const loadQuery = (app, endpoint, data) => {
  app.server.respondToRead = () => ({ status: 200, data });
  return app.dispatch(endpoint.initiate('1'));
};

test("an unopened album takes its stars from the artist's cached page", async () => {
  const app = await startTestApp();

  await loadQuery(app, artistsApi.endpoints.getArtist, {
    viewerStars: { [ALBUM.id]: 5 },
  });

  expect(selectAlbumHistory(app.store.getState(), ALBUM.id)).toMatchObject({
    rating: { stars: 5 },
    isComplete: false,
  });
});

test('a log queued before its album loaded keeps the direct rating as its fallback', async () => {
  const app = await startTestApp();
  app.server.respond = () => NO_RESPONSE;
  await app.queueWrites(buildCreation('a'));
  const direct = { stars: 2, givenAt: '2020-01-01T00:00:00.000Z' };

  await loadQuery(app, albumsApi.endpoints.getAlbum, {
    ...ALBUM,
    viewerRating: { ...direct, sourceLogId: null, direct },
  });

  expect(
    selectAlbumHistory(app.store.getState(), ALBUM.id).rating,
  ).toMatchObject({ stars: 4, sourceLogId: 'a', direct });
});
