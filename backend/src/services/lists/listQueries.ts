import type { Album } from '@fullspin/contract/albums';
import { uuidSchema } from '@fullspin/contract/ids';
import type { List, ListSummary, ListType } from '@fullspin/contract/lists';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorTimestampSchema,
  decodeCursor,
} from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { type Bindables, precompileQuery } from '../../db/precompiledQuery';
import type { Tables } from '../../db/tables';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import {
  getEmbeddedAlbumIds,
  LIST_COLUMNS,
  type ListDetail,
  type ListRow,
  mapListRow,
} from '../rows/listRow';
import {
  assertContentVisible,
  isListVisible,
  type ViewerId,
} from '../visibility';

const listCursorSchema = z.tuple([cursorTimestampSchema, uuidSchema]);

type ListQuery = SelectQueryBuilder<
  Tables,
  'lists' | 'profiles' | 'artists',
  ListRow
>;

const selectVisibleLists = (db: Database, viewerId: ViewerId): ListQuery =>
  db
    .selectFrom('lists')
    .innerJoin('profiles', 'profiles.id', 'lists.user_id')
    .leftJoin('artists', 'artists.id', 'lists.artist_id')
    .select(LIST_COLUMNS)
    .where(isListVisible(viewerId))
    .$castTo<ListRow>() as ListQuery;

const loadListRows = precompileQuery(
  (db, values: Bindables<{ viewerId: string | null; listIds: string[] }>) =>
    selectVisibleLists(db, values.viewerId).where(
      sql<boolean>`lists.id = any(${values.listIds})`,
    ),
);

const loadAlbumRows = precompileQuery(
  (db, { albumIds }: Bindables<{ albumIds: string[] }>) =>
    db
      .selectFrom('albums')
      .select(ALBUM_COLUMNS)
      .where(sql<boolean>`albums.id = any(${albumIds})`),
);

const loadEmbeddedAlbums = async (
  db: Database,
  rows: ListRow[],
  detail: ListDetail,
): Promise<Map<string, Album>> => {
  const albumIds = rows.flatMap(row => getEmbeddedAlbumIds(row, detail));
  if (albumIds.length === 0) {
    return new Map();
  }
  const albumRows = await loadAlbumRows(db, { albumIds });
  return new Map(albumRows.map(row => [row.album_id, mapAlbumRow(row)]));
};

export const getList = async (
  db: Database,
  viewerId: string | null,
  type: ListType,
  listId: string,
): Promise<List> => {
  const row = await selectVisibleLists(db, viewerId)
    .where('lists.id', '=', listId)
    .where('lists.type', '=', type)
    .executeTakeFirstOrThrow(() => createNotFoundError('List'));
  return mapListRow(row, 'full', await loadEmbeddedAlbums(db, [row], 'full'));
};

/** Returns, by id, the summaries of those `listIds` that the viewer may see, in at most two queries. */
export const loadListSummaries = async (
  db: Database,
  viewerId: string | null,
  listIds: string[],
): Promise<Map<string, ListSummary>> => {
  if (listIds.length === 0) {
    return new Map();
  }
  const rows = await loadListRows(db, { viewerId, listIds });
  const albumsById = await loadEmbeddedAlbums(db, rows, 'summary');
  return new Map(
    rows.map(row => [row.id, mapListRow(row, 'summary', albumsById)]),
  );
};

interface UserListsRequest extends PageQuery {
  viewerId: string | null;
  ownerId: string;
  type: ListType;
}

/** Pages the owner's lists of one type, newest first. */
export const listUserLists = async (
  db: Database,
  { viewerId, ownerId, type, cursor, limit }: UserListsRequest,
): Promise<Page<ListSummary>> => {
  let query = selectVisibleLists(db, viewerId)
    .where('lists.user_id', '=', ownerId)
    .where('lists.type', '=', type)
    .orderBy('lists.created_at', 'desc')
    .orderBy('lists.id', 'desc')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, listCursorSchema);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(lists.created_at, lists.id) < (${sql.join(sortKey)})`,
    );
  }
  const rows = await query.execute();
  // A visible row already proves that the owner is visible.
  if (rows.length === 0) {
    await assertContentVisible(db, viewerId, ownerId);
  }
  const albumsById = await loadEmbeddedAlbums(db, rows, 'summary');
  return buildPage(
    rows,
    limit,
    row => mapListRow(row, 'summary', albumsById),
    row => [row.created_at, row.id],
  );
};
