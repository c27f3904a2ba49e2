import type { TagDescription } from '@reduxjs/toolkit/query';

import type { AppThunk } from '../types';
import { baseApi, type TagType } from './baseApi';

/** Invalidates `tags` once the queries in flight have settled, since their responses may predate the change. */
export const refetchTags =
  (tags: TagDescription<TagType>[]): AppThunk<Promise<void>> =>
  async dispatch => {
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    dispatch(baseApi.util.invalidateTags(tags));
  };
