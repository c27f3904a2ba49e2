import { randomUUID } from 'node:crypto';

import { setUserRole } from '../../src/services/moderation/roles';
import { createAlbum } from './albumFactory';
import { createMember, postLog } from './factories';
import { postRanking } from './listFactory';

export const REPORTED_TEXT = 'Buy followers here';

export const createModerator = async api => {
  const moderator = await createMember(api);
  await setUserRole(api.db, moderator.handle, 'moderator');
  return moderator;
};

const insertMessage = async ({ db }, sender, recipient) => {
  const [first_user_id, second_user_id] = [sender.id, recipient.id].sort();
  const thread = await db
    .insertInto('threads')
    .values({ first_user_id, second_user_id })
    .returning('id')
    .executeTakeFirstOrThrow();
  return db
    .insertInto('messages')
    .values({
      id: randomUUID(),
      thread_id: thread.id,
      sequence_number: 1,
      sender_id: sender.id,
      body: REPORTED_TEXT,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
};

const CONTENT_FACTORIES = {
  review: async (api, author) => {
    const review = { body: REPORTED_TEXT };
    return (await postLog(author, await createAlbum(api), { review })).review;
  },
  message: insertMessage,
  profile: async (_api, author) =>
    (await author.patch('/profile', { bio: REPORTED_TEXT })).body,
  list: async (api, author) =>
    postRanking(author, [await createAlbum(api)], { title: REPORTED_TEXT }),
};

/** Creates an author, their content of `targetType`, and a reporter who can see it. */
export const createReportTarget = async (api, targetType, authorFields) => {
  const author = await createMember(api, authorFields);
  const reporter = await createMember(api);
  const { id: targetId } = await CONTENT_FACTORIES[targetType](
    api,
    author,
    reporter,
  );
  return { author, reporter, input: { targetType, targetId, reason: 'spam' } };
};

export const createOpenReport = async (api, targetType, authorFields) => {
  const target = await createReportTarget(api, targetType, authorFields);
  const { body: report } = await target.reporter.post('/reports', target.input);
  return { ...target, report };
};

/** Dismisses `report` unless `resolution` sets `hideContent` or `suspendAuthor`. */
export const postResolution = (moderator, report, resolution = {}) =>
  moderator.post(`/moderation/reports/${report.id}/resolution`, {
    hideContent: false,
    suspendAuthor: false,
    ...resolution,
  });
