import { saveListenLaterItem } from '@fullspin/backend/services/listenLater';

import { hashToFraction } from '../hashToFraction';
import type { SampleHandle } from '../members';
import type { SampleStep } from '../types';

const ITEM_COUNTS: [SampleHandle, number][] = [
  ['crate_digger', 42],
  ['b_sides', 14],
  ['liner_notes', 6],
  ['locked_groove', 6],
  ['loudness_war', 3],
];
const MAX_DAYS_AGO = 140;
const NOTES = [
  'for the train',
  'liner_notes says start with side two',
  'headphones, lights off',
  'was playing in the record shop',
  'Sunday morning',
];
const ITEMS_PER_NOTE = 3;

export const addListenLater: SampleStep = ({
  context,
  userIds,
  albums,
  scheduleEvent,
}) => {
  for (const [handle, itemCount] of ITEM_COUNTS) {
    const savedAlbums = albums
      .map(album => ({
        album,
        rank: hashToFraction('later', handle, album.title),
      }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, itemCount);
    for (const [index, { album }] of savedAlbums.entries()) {
      const note =
        index % ITEMS_PER_NOTE === 0 ? NOTES[index / ITEMS_PER_NOTE] : null;
      scheduleEvent(((index + 1) / itemCount) * MAX_DAYS_AGO, () =>
        saveListenLaterItem(context.db, userIds[handle], album.id, { note }),
      );
    }
  }
};
