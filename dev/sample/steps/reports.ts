import { randomUUID } from 'node:crypto';

import { createLog } from '@fullspin/backend/services/logs/createLog';
import { createReport } from '@fullspin/backend/services/moderation/createReport';
import { resolveReport } from '@fullspin/backend/services/moderation/reportQueue';

import type { SampleStep } from '../types';

const REPORTED_REVIEWS = [
  {
    daysAgo: 6,
    artistName: 'The Clash',
    title: 'London Calling',
    body: 'Stop streaming this. I sell first pressings, cheap. Message me for the price list.',
    reason: 'spam',
    note: '',
    isHidden: true,
  },
  {
    daysAgo: 2.5,
    artistName: 'Black Sabbath',
    title: 'Paranoid',
    body: 'Anyone here who rated the remaster has cloth ears and should delete their account.',
    reason: 'abuse',
    note: 'Posted right after my review, and it says nothing about the album.',
    isHidden: false,
  },
] as const;

/** Leaves two open reports and one hidden review for the moderator's login. */
export const addReports: SampleStep = ({
  context: { db },
  userIds,
  getAlbum,
  scheduleEvent,
}) => {
  for (const review of REPORTED_REVIEWS) {
    scheduleEvent(review.daysAgo, async date => {
      const log = await createLog(db, userIds.loudness_war, {
        id: randomUUID(),
        albumId: getAlbum(review.artistName, review.title).id,
        listenedOn: date.toISOString().slice(0, 10),
        review: { body: review.body },
      });
      const report = await createReport(db, userIds.power_chords, {
        targetType: 'review',
        targetId: log.review!.id,
        reason: review.reason,
        note: review.note,
      });
      if (review.isHidden) {
        await resolveReport(db, userIds.liner_notes, report.id, {
          hideContent: true,
          suspendAuthor: false,
        });
      }
    });
  }
  scheduleEvent(0.4, () =>
    createReport(db, userIds.front_porch, {
      targetType: 'profile',
      targetId: userIds.tape_hiss,
      reason: 'other',
      note: 'Might be a bot. It logs albums at all hours.',
    }),
  );
};
