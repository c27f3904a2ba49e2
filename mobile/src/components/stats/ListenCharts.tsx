import type { DiaryStats } from '@fullspin/contract/diaryStats';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import DeferredContent from '../DeferredContent';
import ChartCard from './ChartCard';
import ColumnChart from './ColumnChart';
import RelistenChart from './RelistenChart';

interface Props {
  stats: DiaryStats;
}

const ListenCharts = ({ stats }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatShortMonth } = useFormatters();

  const yearColumns = stats.listensByYear.map(({ year, listenCount }) => ({
    name: String(year),
    label: String(year),
    value: listenCount,
  }));
  const monthColumns = stats.listensByMonth.map((count, index) => {
    const name = formatShortMonth(
      `2000-${String(index + 1).padStart(2, '0')}-01`,
    );
    return { name, label: name.charAt(0).toUpperCase(), value: count };
  });

  const hasSeveralYears = yearColumns.length > 1;
  const monthChart = (
    <ChartCard title={t('diary.stats.listensByMonth')}>
      <ColumnChart columns={monthColumns} countField="listenCount" />
    </ChartCard>
  );

  return (
    <>
      {hasSeveralYears ? (
        <ChartCard title={t('diary.stats.listensByYear')}>
          <ColumnChart columns={yearColumns} countField="listenCount" />
        </ChartCard>
      ) : (
        monthChart
      )}
      <DeferredContent>
        {hasSeveralYears && monthChart}
        <ChartCard title={t('diary.stats.firstListensAndRelistens')}>
          <RelistenChart
            firstListenCount={stats.firstListenCount}
            relistenCount={stats.relistenCount}
          />
        </ChartCard>
      </DeferredContent>
    </>
  );
};

export default ListenCharts;
