import type { ReactElement } from 'react';

import ListActions from '../components/lists/ListActions';
import ListHeading from '../components/lists/ListHeading';
import TierRow from '../components/lists/TierRow';
import { useList } from '../components/lists/useList';
import { useTierLayout } from '../components/lists/useTierLayout';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { useAppSelector } from '../hooks/useAppStore';
import { useIsCompact } from '../hooks/useIsCompact';
import { useTranslation } from '../hooks/useTranslation';
import { selectUserId } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';

const MAX_COLUMN_COUNT = 4;
const COMPACT_MAX_COLUMN_COUNT = 3;

const TierListScreen = ({
  route,
}: StackScreenProps<'TierList'>): ReactElement => {
  const { t } = useTranslation();
  const resource = useList('tierlist', route.params.tierListId);
  const list = resource.data;
  const isAuthor = useAppSelector(selectUserId) === list?.author.id;
  const maxColumnCount = useIsCompact()
    ? COMPACT_MAX_COLUMN_COUNT
    : MAX_COLUMN_COUNT;
  const layout = useTierLayout(list?.tiers ?? [], maxColumnCount);

  return (
    <Screen
      title={t('lists.tierList')}
      right={list && <ListActions list={list} />}
      rightButtonCount={isAuthor ? 2 : 1}
    >
      <PagedList
        resource={resource}
        items={list?.tiers}
        keyExtractor={tier => String(tier.index)}
        renderItem={({ item }) => <TierRow tier={item} layout={layout} />}
        ListHeaderComponent={list && <ListHeading list={list} />}
        emptyState={null}
      />
    </Screen>
  );
};

export default TierListScreen;
