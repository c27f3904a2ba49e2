import type { Album } from '@fullspin/contract/albums';
import {
  getTierAlbumIds,
  type List,
  type ListState,
  SUMMARY_ALBUM_COUNT,
  SUMMARY_TIER_COUNT,
  type TierInput,
} from '@fullspin/contract/lists';

import { mapUserRow, USER_COLUMNS, type UserRow } from './userRow';

export const LIST_COLUMNS = [
  'lists.id',
  'lists.type',
  'lists.title',
  'lists.artist_id',
  'artists.name as artist_name',
  'lists.tiers',
  'lists.album_ids',
  'lists.state',
  'lists.visibility',
  'lists.created_at',
  'lists.updated_at',
  ...USER_COLUMNS,
] as const;

/** The table's checks guarantee which columns each type has. */
export type ListRow = UserRow & {
  id: string;
  title: string;
  state: ListState;
  visibility: 'public' | 'hidden';
  created_at: string;
  updated_at: string;
} & (
    | {
        type: 'tierlist';
        artist_id: string;
        artist_name: string;
        tiers: TierInput[];
      }
    | { type: 'ranking'; album_ids: string[] }
  );

export type ListDetail = 'full' | 'summary';

const selectAlbumIds = (albumIds: string[], detail: ListDetail): string[] =>
  detail === 'full' ? albumIds : albumIds.slice(0, SUMMARY_ALBUM_COUNT);

const selectTiers = (tiers: TierInput[], detail: ListDetail): TierInput[] =>
  detail === 'full'
    ? tiers
    : tiers
        .filter(tier => tier.albumIds.length > 0)
        .slice(0, SUMMARY_TIER_COUNT);

/** Returns the ids of the albums that `mapListRow` embeds at `detail`. */
export const getEmbeddedAlbumIds = (
  row: ListRow,
  detail: ListDetail,
): string[] =>
  row.type === 'ranking'
    ? selectAlbumIds(row.album_ids, detail)
    : selectTiers(row.tiers, detail).flatMap(tier =>
        selectAlbumIds(tier.albumIds, detail),
      );

export const mapListRow = (
  row: ListRow,
  detail: ListDetail,
  albumsById: Map<string, Album>,
): List => {
  const getAlbums = (albumIds: string[]): Album[] =>
    selectAlbumIds(albumIds, detail).flatMap(id => albumsById.get(id) ?? []);
  const commonFields = {
    id: row.id,
    author: mapUserRow(row),
    title: row.title,
    state: row.state,
    visibility: row.visibility,
    updatedAt: row.updated_at,
  };

  if (row.type === 'ranking') {
    return {
      ...commonFields,
      type: row.type,
      albumCount: row.album_ids.length,
      albums: getAlbums(row.album_ids),
    };
  }
  return {
    ...commonFields,
    type: row.type,
    artistId: row.artist_id,
    artistName: row.artist_name,
    albumCount: getTierAlbumIds(row.tiers).length,
    tiers: selectTiers(row.tiers, detail).map(tier => ({
      index: row.tiers.indexOf(tier),
      label: tier.label,
      albumCount: tier.albumIds.length,
      albums: getAlbums(tier.albumIds),
    })),
  };
};
