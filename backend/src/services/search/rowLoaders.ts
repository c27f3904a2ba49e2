import type { RawBuilder } from 'kysely';

import {
  type Bindables,
  type PrecompiledQuery,
  precompileQuery,
} from '../../db/precompiledQuery';
import type { AlbumKeyArrays } from '../catalogue/namesakes';
import type { ViewerId } from '../visibility';
import {
  type CandidatesQuery,
  type RemainingSearch,
  selectRemainingCandidates,
  selectTopCandidates,
} from './candidates';
import type { SearchTableName } from './searchIndex';
import type { TokenSearch } from './tokenSearch';

interface TopValues extends TokenSearch, AlbumKeyArrays {
  viewerId: string | null;
  /** The name key of the whole query. Null matches no name. */
  key: string | null;
}

interface RemainingValues extends RemainingSearch {
  viewerId: string | null;
}

interface SearchTable<Row> {
  tableName: SearchTableName;
  selectExactIds(values: Bindables<TopValues>): RawBuilder<unknown>;
  /** Selects the candidates that the viewer may see, with the columns of `Row`. */
  selectRows(candidates: CandidatesQuery, viewerId: ViewerId): RawBuilder<Row>;
}

export interface RowLoaders<Row> {
  loadTopRows: PrecompiledQuery<TopValues, Row>;
  loadRemainingRows: PrecompiledQuery<RemainingValues, Row>;
}

export const createRowLoaders = <Row>({
  tableName,
  selectExactIds,
  selectRows,
}: SearchTable<Row>): RowLoaders<Row> => ({
  loadTopRows: precompileQuery((_db, values: Bindables<TopValues>) =>
    selectRows(
      selectTopCandidates(tableName, values, selectExactIds(values)),
      values.viewerId,
    ),
  ),
  loadRemainingRows: precompileQuery(
    (_db, values: Bindables<RemainingValues>) =>
      selectRows(selectRemainingCandidates(tableName, values), values.viewerId),
  ),
});
