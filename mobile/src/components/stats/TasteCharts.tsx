import type { PeriodTotals } from '@fullspin/contract/diary';
import type { DiaryStats } from '@fullspin/contract/diaryStats';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import ChartCard from './ChartCard';
import ColumnChart from './ColumnChart';
import RankedBar, { type CountField } from './RankedBar';

interface Props {
  stats: DiaryStats;
  countField: CountField;
}

const TasteCharts = ({ stats, countField }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { totals, histogram, topArtists, topGenres, decades } = stats;
  const unit = t(`diary.stats.units.${countField}`);

  const getMaxCount = (groups: PeriodTotals[]): number =>
    Math.max(...groups.map(group => group[countField]));
  const starColumns = histogram.map((count, index) => ({
    name: t('common.stars', { count: index + 1 }),
    label: `${index + 1}★`,
    value: count,
  }));
  // "20s" is ambiguous in a chart that spans a century.
  const hasDistinctShortNames =
    new Set(decades.map(({ decade }) => decade % 100)).size === decades.length;
  const decadeColumns = decades.map(({ decade, [countField]: count }) => ({
    name: t('filters.decadeName', { decade }),
    label: t('diary.stats.shortDecade', {
      decade: hasDistinctShortNames ? String(decade).slice(-2) : decade,
    }),
    value: count,
  }));

  return (
    <>
      {totals.starredCount > 0 && (
        <ChartCard title={t('diary.stats.stars')} unit={unit}>
          <ColumnChart
            columns={starColumns}
            countField={countField}
            peakColor="star"
          />
        </ChartCard>
      )}
      <ChartCard title={t('diary.stats.topArtists')} unit={unit}>
        {topArtists.map(({ artistId, name, ...artistTotals }) => (
          <RankedBar
            key={artistId}
            name={name}
            totals={artistTotals}
            countField={countField}
            maxCount={getMaxCount(topArtists)}
            onPress={() => navigation.navigate('Artist', { artistId })}
          />
        ))}
      </ChartCard>
      {topGenres.length > 0 && (
        <ChartCard title={t('diary.stats.topGenres')} unit={unit}>
          {topGenres.map(({ genre, ...genreTotals }) => (
            <RankedBar
              key={genre}
              name={t(`genres.${genre}`)}
              totals={genreTotals}
              countField={countField}
              maxCount={getMaxCount(topGenres)}
            />
          ))}
        </ChartCard>
      )}
      {decades.length > 0 && (
        <ChartCard title={t('diary.stats.decades')} unit={unit}>
          <ColumnChart columns={decadeColumns} countField={countField} />
        </ChartCard>
      )}
    </>
  );
};

export default TasteCharts;
