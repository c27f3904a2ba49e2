import {
  acceptFollowRequest,
  followUser,
} from '@fullspin/backend/services/follows/followEdits';

import { hashToFraction } from '../hashToFraction';
import { SAMPLE_MEMBERS, type SampleHandle } from '../members';
import type { SampleStep } from '../types';

// The follows predate the other steps' chats, and every account predates the follows.
const MIN_DAYS_AGO = 100;
const DAY_RANGE = 45;

/** Each test login leaves out some members whom its followees follow, which fills Common friends. */
const FOLLOWEES: Record<SampleHandle, SampleHandle[]> = {
  crate_digger: [
    'b_sides',
    'liner_notes',
    'locked_groove',
    'modal_hours',
    'break_beats',
    'tape_hiss',
  ],
  b_sides: [
    'crate_digger',
    'liner_notes',
    'power_chords',
    'middle_eight',
    'tape_hiss',
  ],
  liner_notes: [
    'crate_digger',
    'b_sides',
    'modal_hours',
    'front_porch',
    'middle_eight',
  ],
  locked_groove: ['crate_digger', 'b_sides', 'tape_hiss', 'dub_plate'],
  loudness_war: ['crate_digger', 'power_chords'],
  modal_hours: [
    'crate_digger',
    'liner_notes',
    'break_beats',
    'front_porch',
    'dub_plate',
  ],
  break_beats: ['crate_digger', 'modal_hours', 'middle_eight', 'dub_plate'],
  tape_hiss: [
    'crate_digger',
    'b_sides',
    'locked_groove',
    'modal_hours',
    'dub_plate',
  ],
  power_chords: ['crate_digger', 'b_sides', 'break_beats'],
  front_porch: ['crate_digger', 'liner_notes', 'modal_hours'],
  middle_eight: ['b_sides', 'liner_notes', 'break_beats'],
  dub_plate: ['crate_digger', 'break_beats', 'tape_hiss'],
};

export const addFollows: SampleStep = ({ context, userIds, scheduleEvent }) => {
  for (const { handle } of SAMPLE_MEMBERS) {
    for (const followee of FOLLOWEES[handle]) {
      const daysAgo =
        MIN_DAYS_AGO + DAY_RANGE * hashToFraction('follow', handle, followee);
      scheduleEvent(daysAgo, async () => {
        await followUser(context, userIds[handle], userIds[followee]);
        await acceptFollowRequest(
          context.db,
          userIds[handle],
          userIds[followee],
        );
      });
    }
  }
  // This request to a private account stays pending.
  scheduleEvent(2, () =>
    followUser(context, userIds.b_sides, userIds.locked_groove),
  );
};
