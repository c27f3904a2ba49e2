import type { ReactElement } from 'react';

import RankingForm from '../components/lists/RankingForm';
import { useList } from '../components/lists/useList';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import { useTranslation } from '../hooks/useTranslation';
import type { StackScreenProps } from '../types/navigation';

const RankingEditorScreen = ({
  route,
}: StackScreenProps<'RankingEditor'>): ReactElement => {
  const { t } = useTranslation();
  // A link without a query has no params.
  const rankingId = route.params?.rankingId;
  const ranking = useList('ranking', rankingId);

  return (
    <Screen title={t(rankingId ? 'lists.editRanking' : 'lists.newRanking')}>
      {rankingId && !ranking.data ? (
        <ResourceFallback resource={ranking} />
      ) : (
        <RankingForm key={rankingId} list={ranking.data} />
      )}
    </Screen>
  );
};

export default RankingEditorScreen;
