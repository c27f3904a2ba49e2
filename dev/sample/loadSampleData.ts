import type { AppContext } from '@fullspin/backend/services/context';
import {
  ALBUM_COLUMNS,
  mapAlbumRow,
} from '@fullspin/backend/services/rows/albumRow';

import { createMembers } from './createMembers';
import { loadSampleCatalogue } from './loadCatalogue';
import { SAMPLE_STEPS } from './steps';
import { runTimeline } from './timeline';
import type { Sample, SampleEvent } from './types';

/** Fills an empty database with the sample catalogue, the members and their activity. */
export const loadSampleData = async (
  context: AppContext,
  mediaDirectory: string,
): Promise<void> => {
  const { db, databaseUrl } = context;
  await loadSampleCatalogue({ databaseUrl, mediaDirectory });
  const albumRows = await db
    .selectFrom('albums')
    .select(ALBUM_COLUMNS)
    .orderBy('albums.id')
    .execute();
  const albums = albumRows.map(mapAlbumRow);

  const events: SampleEvent[] = [];
  const sample: Sample = {
    context,
    userIds: await createMembers(db),
    albums,
    getAlbum: (artistName, title) => {
      const match = albums.find(
        album => album.artistName === artistName && album.title === title,
      );
      if (!match) {
        throw new Error(`albums.csv has no "${title}" by ${artistName}`);
      }
      return match;
    },
    scheduleEvent: (daysAgo, action) => events.push({ daysAgo, action }),
  };
  for (const runStep of SAMPLE_STEPS) {
    await runStep(sample);
  }
  await runTimeline(context.pool, events);
};
