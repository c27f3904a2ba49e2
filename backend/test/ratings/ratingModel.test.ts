import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAlbum } from '../support/albumFactory';
import { createMember, postLog } from '../support/factories';
import { createTestApi } from '../support/testApi';
import { findTotalsMismatches } from '../support/totals';

const SEED = 20_270_108;
const DIRECT = 'direct';

const api = await createTestApi();

const actionArbitrary = fc.record({
  type: fc.constantFrom('log', 'edit', 'delete', 'rate'),
  stars: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 4 }),
  logIndex: fc.nat(10),
});

/** A reference model of one member's rating of one album, independent of the contract's rules. */
class RatingModel {
  logs = [];
  /** The stars that still stand, in the order given. A source is a log id or DIRECT. */
  history = [];
  current = undefined;

  setStars(source, stars) {
    this.history = this.history.filter(entry => entry.source !== source);
    if (stars !== null) {
      this.history.push({ source, stars });
    }
    if (stars !== null || this.current?.source === source) {
      this.current = this.history.at(-1);
    }
  }

  removeRating() {
    this.setStars(DIRECT, null);
    this.current = undefined;
  }
}

/** Applies `action` to both the API and the model. */
const applyAction = async (member, album, model, { type, stars, logIndex }) => {
  const log = model.logs[logIndex % model.logs.length];
  if (type === 'rate' && stars === null) {
    expect((await member.delete(`/ratings/${album.id}`)).status).toBe(204);
    model.removeRating();
  } else if (type === 'rate') {
    expect((await member.put(`/ratings/${album.id}`, { stars })).status).toBe(
      200,
    );
    model.setStars(DIRECT, stars);
  } else if (type === 'log' || !log) {
    const { id } = await postLog(member, album, { stars });
    model.logs.push({ id, stars });
    model.setStars(id, stars);
  } else if (type === 'edit') {
    expect((await member.patch(`/logs/${log.id}`, { stars })).status).toBe(200);
    if (stars !== log.stars) {
      log.stars = stars;
      model.setStars(log.id, stars);
    }
  } else {
    expect((await member.delete(`/logs/${log.id}`)).status).toBe(204);
    model.logs = model.logs.filter(other => other !== log);
    model.setStars(log.id, null);
    if (model.logs.length === 0) {
      model.removeRating();
    }
  }
};

test('random logs, edits, deletions and direct ratings match the model', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 5, maxLength: 25 }),
      async actions => {
        const member = await createMember(api);
        const album = await createAlbum(api);
        const model = new RatingModel();
        for (const action of actions) {
          await applyAction(member, album, model, action);

          const { body } = await member.get(`/catalogue/albums/${album.id}`);
          const expectedStars = model.current?.stars;
          expect([
            body.viewerRating?.stars,
            body.ratingSum,
            body.ratingCount,
          ]).toEqual([
            expectedStars,
            expectedStars ?? 0,
            expectedStars ? 1 : 0,
          ]);
        }
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});

test('32 concurrent writers leave totals equal to a recount', async () => {
  const albums = await Promise.all([createAlbum(api), createAlbum(api)]);
  // Two writers per member, so that they contend for one rating as well as for the totals.
  const members = await Promise.all(
    Array.from({ length: 16 }, () => createMember(api)),
  );

  await Promise.all(
    [...members, ...members].map(async (member, writerIndex) => {
      const models = albums.map(() => new RatingModel());
      const actions = fc.sample(actionArbitrary, {
        seed: SEED + writerIndex,
        numRuns: 30,
      });
      for (const [actionIndex, action] of actions.entries()) {
        const albumIndex = actionIndex % albums.length;
        await applyAction(
          member,
          albums[albumIndex],
          models[albumIndex],
          action,
        );
      }
    }),
  );

  expect(await findTotalsMismatches(api.db)).toEqual([]);
});
