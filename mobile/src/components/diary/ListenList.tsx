import type { ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Resource } from '../../hooks/useResource';
import { useTranslation } from '../../hooks/useTranslation';
import type { DiaryTotals } from '../../redux/outbox/diaryProjections';
import type { LocalLog } from '../../redux/outbox/projections';
import { buildDiaryRows } from '../../utils/diaryRows';
import EmptyState from '../EmptyState';
import RejectedWrites from '../log/RejectedWrites';
import PagedList from '../PagedList';
import DiaryEmptyState from './DiaryEmptyState';
import DiaryFigures from './DiaryFigures';
import ListenRow from './ListenRow';
import MonthHeader from './MonthHeader';
import { useDiaryLogs } from './useDiaryLogs';

type Row = string | LocalLog;

const getRowKey = (row: Row): string =>
  typeof row === 'string' ? row : row.id;
const getRowType = (row: Row): string =>
  typeof row === 'string' ? 'month' : 'log';

interface Props {
  year: number | null;
  query: string;
  totals: Resource<DiaryTotals>;
}

const ListenList = ({ year, query, totals }: Props): ReactElement => {
  const { t } = useTranslation();
  const { resource, logs, searchTerms } = useDiaryLogs(year, query);
  const { rows, headerIndices } = useMemo(() => buildDiaryRows(logs), [logs]);

  // The totals count every log, so they are not shown beside search results.
  const shownTotals = query ? undefined : totals.data;
  const periodTotals =
    year === null
      ? shownTotals?.allTime
      : shownTotals?.years.find(yearTotals => yearTotals.year === year);

  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item, target }) =>
      typeof item === 'string' ? (
        <MonthHeader
          month={item}
          listenCount={shownTotals?.listenCountsByMonth.get(item)}
          isStickyCopy={target === 'StickyHeader'}
        />
      ) : (
        <ListenRow log={item} searchTerms={searchTerms} />
      ),
    [shownTotals, searchTerms],
  );

  return (
    <PagedList
      key={`${year}:${query}`}
      testID="diary-listens"
      resource={{
        ...resource,
        refetch: () => Promise.all([resource.refetch(), totals.refetch()]),
      }}
      items={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      stickyHeaderIndices={headerIndices}
      ListHeaderComponent={
        <View style={styles.header}>
          <RejectedWrites />
          {periodTotals && periodTotals.listenCount > 0 && (
            <DiaryFigures totals={periodTotals} />
          )}
        </View>
      }
      emptyState={
        query ? (
          <EmptyState
            icon={SearchX}
            title={t('diary.noMatchesTitle')}
            message={t(
              year === null
                ? 'diary.noMatchesMessage'
                : 'diary.noMatchesInYearMessage',
              { year },
            )}
          />
        ) : (
          <DiaryEmptyState
            title={
              year === null
                ? t('diary.emptyTitle')
                : t('diary.emptyYearTitle', { year })
            }
            message={t('diary.emptyMessage')}
          />
        )
      }
    />
  );
};

export default ListenList;

const styles = StyleSheet.create({
  // Under an empty header FlashList pins the first month, which then covers figures that load later.
  header: { minHeight: SPACING.xs },
});
