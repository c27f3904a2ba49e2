import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';

import AlbumRow from '../components/AlbumRow';
import EmptyState from '../components/EmptyState';
import ListActions from '../components/lists/ListActions';
import ListHeading from '../components/lists/ListHeading';
import RankedCover from '../components/lists/RankedCover';
import { useList } from '../components/lists/useList';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { useTranslation } from '../hooks/useTranslation';
import type { StackScreenProps } from '../types/navigation';

const RankingScreen = ({
  route,
}: StackScreenProps<'Ranking'>): ReactElement => {
  const { t } = useTranslation();
  const resource = useList('ranking', route.params.rankingId);
  const list = resource.data;

  return (
    <Screen
      title={t('lists.ranking')}
      right={list && <ListActions list={list} />}
    >
      <PagedList
        resource={resource}
        items={list?.albums}
        keyExtractor={album => album.id}
        renderItem={({ item, index }) => (
          <AlbumRow
            album={item}
            leading={<RankedCover album={item} index={index} />}
          />
        )}
        ListHeaderComponent={list && <ListHeading list={list} />}
        emptyState={
          <EmptyState icon={ListOrdered} title={t('lists.noAlbums')} />
        }
      />
    </Screen>
  );
};

export default RankingScreen;
