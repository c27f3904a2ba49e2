import Disc3 from 'lucide-react-native/icons/disc-3';
import type { ReactElement } from 'react';

import ListenCard from '../components/album/ListenCard';
import StarTrend from '../components/album/StarTrend';
import { useAlbum } from '../components/album/useAlbum';
import AlbumRow from '../components/AlbumRow';
import EmptyState from '../components/EmptyState';
import LogButton from '../components/log/LogButton';
import RejectedWrites from '../components/log/RejectedWrites';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { useAlbumHistory } from '../hooks/useAlbumHistory';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { albumsApi } from '../redux/api/albums';
import type { StackScreenProps } from '../types/navigation';

const AlbumListensScreen = ({
  navigation,
  route,
}: StackScreenProps<'AlbumListens'>): ReactElement => {
  const { albumId } = route.params;
  const { t } = useTranslation();
  const { album } = useAlbum(albumId);
  const { logs } = useAlbumHistory(albumId);
  const resource = useResource(albumsApi.endpoints.getAlbumLogs, albumId);

  return (
    <Screen title={t('album.yourListens')}>
      <PagedList
        resource={resource}
        items={logs}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListenCard
            log={item}
            previousStars={logs.slice(index + 1).find(log => log.stars)?.stars}
          />
        )}
        ListHeaderComponent={
          <>
            {album && (
              <AlbumRow
                album={album}
                onPress={() => navigation.popTo('Album', { albumId })}
                trailing={<LogButton album={album} />}
              />
            )}
            <RejectedWrites albumId={albumId} />
            <StarTrend logs={logs} />
          </>
        }
        emptyState={
          <EmptyState
            icon={Disc3}
            title={t('album.noListensTitle')}
            message={t('album.noListensMessage')}
          />
        }
      />
    </Screen>
  );
};

export default AlbumListensScreen;
