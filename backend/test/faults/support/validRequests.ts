import { randomUUID } from 'node:crypto';

import { storePassword } from '../../../src/services/auth/credentials';
import { createAlbum } from '../../support/albumFactory';
import { createConversation, createMessage } from '../../support/chat';
import {
  buildLogInput,
  postLog,
  updateProfileRow,
} from '../../support/factories';
import { SMALL_PNG } from '../../support/images';
import { buildSpreadsheet, uploadHistory } from '../../support/importClient';
import {
  buildRankingInput,
  buildTierListInput,
  postRanking,
  postTierList,
} from '../../support/listFactory';
import { createOpenReport, postResolution } from '../../support/reportFactory';
import { postFollow } from '../../support/socialFactory';
import { buildFileForm } from './httpClient';

const PASSWORD = 'a valid password';
const QUERY_VALUES = {
  cursor: '',
  q: 'album',
  year: 2026,
  stars: 4,
  genre: 'rock',
  decade: 1990,
};

const createRecords = async api => {
  const {
    sender: member,
    recipient: friend,
    threadId,
  } = await createConversation(api);
  const album = await createAlbum(api);
  const logFields = { stars: 4, review: { body: 'A review' } };
  const [
    log,
    bareLog,
    tierList,
    ranking,
    { report },
    historyImport,
    avatar,
    addedAlbum,
  ] = await Promise.all([
    postLog(member, album, logFields),
    postLog(member, album),
    postTierList(member, { S: [album], A: [] }),
    postRanking(member, [album]),
    createOpenReport(api, 'profile'),
    uploadHistory(member, buildSpreadsheet(2)),
    member.post('/media', buildFileForm(SMALL_PNG)),
    member.post('/catalogue/albums', {
      artistName: 'Low',
      title: randomUUID(),
    }),
    updateProfileRow(api, member, { role: 'moderator' }),
    storePassword(api.db, member.id, PASSWORD),
    postFollow(friend, member),
    postLog(friend, album, logFields),
    createMessage(api, friend, threadId),
  ]);
  return {
    member,
    friend,
    threadId,
    album,
    log,
    bareLog,
    tierList,
    ranking,
    report,
    importId: historyImport.body.id,
    avatarKey: avatar.body.avatarKey,
    addedAlbumId: addedAlbum.body.id,
  };
};

const hideAndSuspend = async ({ member, report }) => {
  await postResolution(member, report, {
    hideContent: true,
    suspendAuthor: true,
  });
  return (await member.get('/moderation/hidden')).body.items[0];
};

/** Returns the value of the path parameter that follows `segment`. */
const getPathParameter = async (records, segment) => {
  if (segment === 'hidden') {
    return (await hideAndSuspend(records)).id;
  }
  if (segment === 'suspensions') {
    return (await hideAndSuspend(records)).targetId;
  }
  const { album, log, friend } = records;
  const valuesBySegment = {
    albums: album.id,
    artists: album.artistId,
    dismissals: album.id,
    imports: records.importId,
    'listen-later': album.id,
    logs: log.id,
    media: 'avatars',
    '{directory}': `${records.avatarKey}.jpg`,
    rankings: records.ranking.id,
    ratings: album.id,
    reports: records.report.id,
    reviews: log.review.id,
    threads: records.threadId,
    tierlists: records.tierList.id,
  };
  return valuesBySegment[segment] ?? friend.id;
};

const buildBodies = ({
  member,
  friend,
  album,
  bareLog,
  avatarKey,
  addedAlbumId,
}) => {
  const { email, handle, refreshToken } = member;
  const review = { body: 'A review', hasSpoilers: false };
  const logFields = {
    listenedOn: '2026-06-15',
    stars: 3,
    isRelisten: true,
    review,
  };
  const profile = {
    handle,
    displayName: 'A name',
    favouriteGenres: ['jazz'],
    avatarKey,
  };
  const importOptions = {
    scale: 10,
    dateOrder: 'day_first',
    countsRatingDatesAsListens: true,
    savesBareRowsForLater: true,
  };
  return {
    'DELETE /account': { confirmation: handle },
    'POST /auth/code': { email, language: 'es' },
    'POST /auth/verify': { email, password: PASSWORD, code: undefined },
    'POST /auth/refresh': { refreshToken },
    'POST /auth/sign-out': { refreshToken },
    'PUT /auth/password': {
      newPassword: PASSWORD,
      currentPassword: PASSWORD,
      code: undefined,
    },
    'POST /blocks': { userId: friend.id },
    'POST /catalogue/albums': {
      artistName: 'Low',
      title: 'Trust',
      year: 2002,
      genre: 'indie',
    },
    'POST /device-tokens': { token: 'a token', platform: 'ios' },
    'POST /follows': { userId: friend.id },
    'PATCH /imports/{id}': importOptions,
    'POST /imports/{id}/confirm': importOptions,
    'POST /imports/moves': {
      sourceAlbumId: addedAlbumId,
      targetAlbumId: album.id,
    },
    'PUT /listen-later/{albumId}': {
      note: 'A note',
      addedAt: '2026-06-15T10:00:00Z',
    },
    'POST /logs': buildLogInput(album, logFields),
    'PATCH /logs/{id}': logFields,
    'POST /moderation/reports/{id}/resolution': {
      hideContent: true,
      suspendAuthor: false,
    },
    'PATCH /notification-settings': { like: false },
    'POST /profile': profile,
    'PATCH /profile': {
      ...profile,
      bio: 'A bio',
      pinnedAlbumIds: [album.id],
      isPrivate: false,
    },
    'POST /rankings': buildRankingInput([album]),
    'PATCH /rankings/{id}': { state: 'draft' },
    'PUT /ratings/{albumId}': { stars: 2 },
    'POST /reports': {
      targetType: 'profile',
      targetId: friend.id,
      reason: 'spam',
      note: 'A note',
    },
    'POST /reviews': { logId: bareLog.id, ...review },
    'PATCH /reviews/{id}': review,
    'POST /threads': { userId: friend.id },
    'POST /tierlists': buildTierListInput({ S: [album], A: [] }),
    'PATCH /tierlists/{id}': { state: 'draft' },
  };
};

/** Creates a moderator with one record of every kind. `buildRequest` gives a request by them that succeeds. */
export const createRequestFixture = async api => {
  const records = await createRecords(api);
  return {
    member: records.member,
    buildRequest: async ({ name, path, parameters = [] }) => {
      const params = {};
      for (const [, segment, key] of path.matchAll(/(?<=([^/]+)\/){(\w+)}/g)) {
        params[key] = await getPathParameter(records, segment);
      }
      const query = Object.fromEntries(
        parameters
          .filter(parameter => parameter.in === 'query')
          .map(({ name: key, schema }) => [
            key,
            QUERY_VALUES[key] ?? schema.default,
          ]),
      );
      return { params, query, body: buildBodies(records)[name] };
    },
  };
};
