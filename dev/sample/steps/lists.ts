import {
  saveRanking,
  saveTierList,
} from '@fullspin/backend/services/lists/listEdits';
import type { ListState } from '@fullspin/contract/lists';

import type { SampleHandle } from '../members';
import type { SampleStep } from '../types';

// The lists in this file are model-written.

interface SampleList {
  handle: SampleHandle;
  daysAgo: number;
  title: string;
  state: ListState;
}

interface SampleTierList extends SampleList {
  artistName: string;
  titlesByLabel: Record<string, string[]>;
}

interface SampleRanking extends SampleList {
  albums: [artistName: string, title: string][];
}

const TIER_LISTS: SampleTierList[] = [
  {
    handle: 'b_sides',
    daysAgo: 0.2,
    title: 'Radiohead, ranked',
    state: 'published',
    artistName: 'Radiohead',
    titlesByLabel: {
      S: ['In Rainbows', 'Kid A'],
      A: ['OK Computer', 'The Bends', 'Amnesiac'],
      B: ['A Moon Shaped Pool', 'Hail to the Thief'],
      C: ['The King of Limbs'],
      D: ['Pablo Honey'],
    },
  },
  {
    handle: 'crate_digger',
    daysAgo: 9,
    title: 'A fortnight with Björk',
    state: 'published',
    artistName: 'Björk',
    titlesByLabel: {
      S: ['Homogenic', 'Vespertine'],
      A: ['Post', 'Debut', 'Vulnicura'],
      B: ['Medúlla', 'Fossora'],
      C: ['Biophilia', 'Utopia', 'Volta'],
    },
  },
  {
    handle: 'power_chords',
    daysAgo: 4,
    title: 'Where to start with Metallica',
    state: 'published',
    artistName: 'Metallica',
    titlesByLabel: {
      'Start here': ['Master of Puppets', 'Ride the Lightning'],
      'Then these': ['...And Justice for All', "Kill 'Em All", 'Metallica'],
      'For the fans': [
        'Death Magnetic',
        'Load',
        '72 Seasons',
        'Reload',
        'St. Anger',
      ],
    },
  },
];

const RANKINGS: SampleRanking[] = [
  {
    handle: 'modal_hours',
    daysAgo: 1.5,
    title: 'Jazz for after midnight',
    state: 'published',
    albums: [
      ['Miles Davis', 'In a Silent Way'],
      ['Bill Evans Trio', 'Waltz for Debby'],
      ['Miles Davis', 'Kind of Blue'],
      ['John Coltrane', 'A Love Supreme'],
      ['Herbie Hancock', 'Maiden Voyage'],
      ['Charles Mingus', 'Mingus Ah Um'],
    ],
  },
  {
    handle: 'crate_digger',
    daysAgo: 21,
    title: 'Nineties hip-hop with no skips',
    state: 'published',
    albums: [
      ['Nas', 'Illmatic'],
      ['A Tribe Called Quest', 'The Low End Theory'],
      ['OutKast', 'Aquemini'],
      ['Wu-Tang Clan', 'Enter the Wu-Tang (36 Chambers)'],
      ['Lauryn Hill', 'The Miseducation of Lauryn Hill'],
    ],
  },
  {
    handle: 'crate_digger',
    daysAgo: 2,
    title: 'Motown in the seventies',
    state: 'draft',
    albums: [
      ['Stevie Wonder', 'Innervisions'],
      ['Marvin Gaye', "What's Going On"],
      ['Stevie Wonder', 'Talking Book'],
    ],
  },
];

export const addLists: SampleStep = ({
  context: { db },
  userIds,
  getAlbum,
  scheduleEvent,
}) => {
  for (const tierList of TIER_LISTS) {
    const { handle, daysAgo, title, state, artistName, titlesByLabel } =
      tierList;
    const { artistId } = getAlbum(
      artistName,
      Object.values(titlesByLabel).flat()[0]!,
    );
    const tiers = Object.entries(titlesByLabel).map(([label, albumTitles]) => ({
      label,
      albumIds: albumTitles.map(
        albumTitle => getAlbum(artistName, albumTitle).id,
      ),
    }));
    scheduleEvent(daysAgo, () =>
      saveTierList(db, userIds[handle], { title, state, artistId, tiers }),
    );
  }
  for (const { handle, daysAgo, title, state, albums } of RANKINGS) {
    const albumIds = albums.map(names => getAlbum(...names).id);
    scheduleEvent(daysAgo, () =>
      saveRanking(db, userIds[handle], { title, state, albumIds }),
    );
  }
};
