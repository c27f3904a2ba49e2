import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocalWrites } from '../../hooks/useLocalWrites';
import { useResource } from '../../hooks/useResource';
import { useTranslation } from '../../hooks/useTranslation';
import { diaryApi } from '../../redux/api/diary';
import AppText from '../AppText';
import DeferredContent from '../DeferredContent';
import DiaryEmptyState from '../diary/DiaryEmptyState';
import DiaryFigures from '../diary/DiaryFigures';
import PagedList from '../PagedList';
import HighestRated from './HighestRated';
import ListenCharts from './ListenCharts';
import TasteCharts from './TasteCharts';

interface Props {
  /** Null for all time. */
  year: number | null;
}

const StatsTab = ({ year }: Props): ReactElement => {
  const { t } = useTranslation();
  const resource = useResource(diaryApi.endpoints.getDiaryStats, year);
  const { data } = resource;
  const localWrites = useLocalWrites(resource);
  const unsentCount = localWrites.filter(
    ({ status, operation }) =>
      status === 'pending' &&
      ('log' in operation || 'ratingChange' in operation),
  ).length;
  const notes = [
    year === null && t('diary.stats.allTimeNote'),
    unsentCount > 0 && t('diary.stats.unsentNote', { count: unsentCount }),
  ].filter(Boolean);

  // A one-row list has the same refresh, loading and error behaviour as the other tabs.
  return (
    <PagedList
      resource={resource}
      items={data && data.totals.albumCount > 0 ? [data] : []}
      keyExtractor={() => 'stats'}
      renderItem={({ item: stats }) => (
        <>
          <DiaryFigures totals={stats.totals} />
          {notes.length > 0 && (
            <AppText
              variant="time"
              color="secondary"
              isCentered
              style={styles.notes}
            >
              {notes.join(' ')}
            </AppText>
          )}
          {stats.totals.listenCount > 0 && <ListenCharts stats={stats} />}
          <DeferredContent>
            <TasteCharts
              stats={stats}
              countField={year === null ? 'albumCount' : 'listenCount'}
            />
            {stats.highestRated.length > 0 && (
              <HighestRated albums={stats.highestRated} />
            )}
          </DeferredContent>
        </>
      )}
      emptyState={
        <DiaryEmptyState
          icon={ChartColumn}
          title={
            year === null
              ? t('diary.stats.emptyTitle')
              : t('diary.emptyYearTitle', { year })
          }
          message={t('diary.stats.emptyMessage')}
        />
      }
    />
  );
};

export default StatsTab;

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
