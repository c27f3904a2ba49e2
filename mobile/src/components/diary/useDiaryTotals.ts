import { useMemo } from 'react';

import { useLocalWrites } from '../../hooks/useLocalWrites';
import { type Resource, useResource } from '../../hooks/useResource';
import { diaryApi } from '../../redux/api/diary';
import {
  type DiaryTotals,
  projectDiaryTotals,
} from '../../redux/outbox/diaryProjections';
import { isLogOperation } from '../../redux/outbox/operations';

/** The user's listen totals, local writes included. */
export const useDiaryTotals = (): Resource<DiaryTotals> => {
  const summary = useResource(diaryApi.endpoints.getDiarySummary, undefined);
  const { data } = summary;
  const localWrites = useLocalWrites(summary, isLogOperation);
  return {
    ...summary,
    data: useMemo(
      () => data && projectDiaryTotals(data, localWrites),
      [data, localWrites],
    ),
  };
};
