import { type ReactElement, useMemo, useState } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { INITIAL_RATING_FILTER } from '../../redux/api/diary';
import StatsTab from '../stats/StatsTab';
import TabStrip from '../TabStrip';
import FirstVisitRefetch from './FirstVisitRefetch';
import ListenList from './ListenList';
import ListenSearch from './ListenSearch';
import RatingsTab from './RatingsTab';
import { useDiaryTotals } from './useDiaryTotals';
import YearChips from './YearChips';

const TABS = ['listens', 'ratings', 'stats'] as const;
export type DiaryTab = (typeof TABS)[number];

interface Props {
  tab: DiaryTab;
  onChangeTab: (tab: DiaryTab) => void;
  isSearching: boolean;
}

/** Only the selected tab is mounted, so the filters of all three are held here. */
const DiaryTabs = ({ tab, onChangeTab, isSearching }: Props): ReactElement => {
  const { t } = useTranslation();
  const totals = useDiaryTotals();
  const [year, setYear] = useState<number | null>(null);
  const [ratingFilter, setRatingFilter] = useState(INITIAL_RATING_FILTER);
  const years = useMemo(
    () => totals.data?.years.map(yearTotals => yearTotals.year) ?? [],
    [totals.data],
  );

  return (
    <>
      <FirstVisitRefetch />
      <TabStrip
        tabs={TABS.map(value => ({ value, label: t(`diary.tabs.${value}`) }))}
        value={tab}
        onChange={onChangeTab}
      />
      {tab !== 'ratings' && (
        <YearChips years={years} value={year} onChange={setYear} />
      )}
      {isSearching && <ListenSearch year={year} totals={totals} />}
      {tab === 'listens' && !isSearching && (
        <ListenList year={year} query="" totals={totals} />
      )}
      {tab === 'ratings' && (
        <RatingsTab filter={ratingFilter} onChangeFilter={setRatingFilter} />
      )}
      {tab === 'stats' && <StatsTab year={year} />}
    </>
  );
};

export default DiaryTabs;
