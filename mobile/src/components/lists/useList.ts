import type { List, ListType } from '@fullspin/contract/lists';
import { skipToken } from '@reduxjs/toolkit/query/react';

import { type Resource, useResource } from '../../hooks/useResource';
import { listsApi } from '../../redux/api/lists';

/** Reads a tier list or a ranking, or nothing if `id` is undefined. */
export const useList = <Type extends ListType>(
  type: Type,
  id: string | undefined,
): Resource<Extract<List, { type: Type }>> =>
  useResource(
    listsApi.endpoints.getList,
    id === undefined ? skipToken : { type, id },
  ) as Resource<Extract<List, { type: Type }>>;
