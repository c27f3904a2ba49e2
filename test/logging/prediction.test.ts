import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createAlbum } from '../../backend/test/support/albumFactory';
import { createMember, postLog } from '../../backend/test/support/factories';
import { createTestApi } from '../../backend/test/support/testApi';
import {
  projectAlbumDetails,
  projectReviews,
} from '../../mobile/src/redux/outbox/albumProjections';
import {
  buildCreateLog,
  buildDeleteLog,
  buildSetRating,
  buildUpdateLog,
} from '../../mobile/src/redux/outbox/operationBuilders';
import { getOperationRequest } from '../../mobile/src/redux/outbox/operations';
import { projectLogs } from '../../mobile/src/redux/outbox/projections';

const api = await createTestApi();
const otherMember = await createMember(api);

const actionArbitrary = fc.record({
  type: fc.constantFrom('create', 'update', 'delete', 'rate'),
  logIndex: fc.nat(),
  values: fc.record({
    listenedOn: fc.constantFrom('2025-12-31', '2026-01-01', '2026-06-15'),
    stars: fc.constantFrom(null, 1, 3, 5),
    isRelisten: fc.boolean(),
    body: fc.constantFrom('', ' ', 'Volcanic', ' Glacial '),
    hasSpoilers: fc.boolean(),
  }),
});

const fetchState = async (member, album) => {
  const fetchBody = async path =>
    (await member.get(`/catalogue/albums/${album.id}${path}`)).body;
  return {
    details: await fetchBody(''),
    logs: (await fetchBody('/logs')).items,
    reviews: (await fetchBody('/reviews')).items,
  };
};

const projectState = ({ details, logs, reviews }, writes, author) => ({
  details: projectAlbumDetails(details, writes),
  logs: projectLogs(logs, writes, { hasNextPage: false }),
  reviews: projectReviews(reviews, writes, { albumId: details.id, author }),
});

const summarizeReview = review =>
  review && [review.body, review.hasSpoilers, review.editedAt !== null];

/** Omits timestamps and review ids, which the server assigns. */
const summarizeState = ({ details, logs, reviews }) => ({
  totals: [details.ratingSum, details.ratingCount, details.histogram],
  stars: details.viewerRating?.stars,
  sourceLogId: details.viewerRating?.sourceLogId,
  logs: logs.map(log => [
    log.id,
    log.listenedOn,
    log.stars,
    log.isRelisten,
    summarizeReview(log.review),
  ]),
  reviews: new Map(
    reviews.map(review => [
      review.logId,
      [review.stars, summarizeReview(review)],
    ]),
  ),
});

const buildOperation = ({ details, logs }, { type, logIndex, values }) => {
  const history = { rating: details.viewerRating, logs, isComplete: true };
  const log = logs[logIndex % logs.length];
  if (type === 'rate') {
    return buildSetRating(details, history.rating?.stars ?? null, values.stars);
  }
  if (type === 'create' || !log) {
    return buildCreateLog(history, details, randomUUID(), values);
  }
  return type === 'update'
    ? buildUpdateLog(history, log, values)
    : buildDeleteLog(history, log);
};

const sendOperation = async (member, operation) => {
  const { method, url, data } = getOperationRequest(operation);
  await member[method.toLowerCase()](url, data);
};

test('the state that the app predicts offline is the state after each write is delivered twice', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 4, maxLength: 10 }),
    async actions => {
      const member = await createMember(api);
      const album = await createAlbum(api);
      await postLog(otherMember, album, { stars: 2, review: { body: 'Cold' } });
      await postLog(member, album, { stars: 4, review: { body: 'Warm' } });
      const cachedState = await fetchState(member, album);

      const writes = [];
      for (const action of actions) {
        // Distinct timestamps, as two taps have.
        await setTimeout(2);
        const operation = buildOperation(
          projectState(cachedState, writes, member),
          action,
        );
        if (operation) {
          writes.push({ id: randomUUID(), operation, status: 'pending' });
        }
      }
      for (const { operation } of writes) {
        await sendOperation(member, operation);
        await sendOperation(member, operation);
      }

      expect(summarizeState(projectState(cachedState, writes, member))).toEqual(
        summarizeState(await fetchState(member, album)),
      );
    },
  );

  await fc.assert(property, { seed: 3, numRuns: 40 });
});
