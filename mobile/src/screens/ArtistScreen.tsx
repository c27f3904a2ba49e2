import Disc3 from 'lucide-react-native/icons/disc-3';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import ArtistAlbumRow from '../components/artist/ArtistAlbumRow';
import ArtistHeader from '../components/artist/ArtistHeader';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import ResourceFallback from '../components/ResourceFallback';
import Screen from '../components/Screen';
import { usePagedResource } from '../hooks/usePagedResource';
import { useRequireMember } from '../hooks/useRequireMember';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { artistsApi } from '../redux/api/artists';
import { createArtistStarsSelector } from '../redux/artistStars';
import type { StackScreenProps } from '../types/navigation';

const ArtistScreen = ({
  navigation,
  route,
}: StackScreenProps<'Artist'>): ReactElement => {
  const { t } = useTranslation();
  const { artistId } = route.params;
  const requireMember = useRequireMember();
  const details = useResource(artistsApi.endpoints.getArtist, artistId);
  const serverStars = details.data?.viewerStars;
  // The header and each row subscribe themselves, so that a rating does not render the list.
  const selectStars = useMemo(
    () => createArtistStarsSelector(artistId, serverStars),
    [artistId, serverStars],
  );
  const albums = usePagedResource(
    artistsApi.endpoints.getArtistAlbums,
    artistId,
  );
  const [expandedAlbumId, setExpandedAlbumId] = useState<string | null>(null);

  const toggleRow = useCallback(
    (albumId: string) =>
      setExpandedAlbumId(currentId => (currentId === albumId ? null : albumId)),
    [],
  );
  const refetch = (): Promise<unknown> =>
    Promise.all([details.refetch(), albums.refetch()]);

  if (!details.data) {
    return (
      <Screen>
        <ResourceFallback resource={{ error: details.error, refetch }} />
      </Screen>
    );
  }

  const artistName = details.data.name;
  return (
    <Screen>
      <PagedList
        testID="artist-albums"
        resource={{ ...albums, refetch }}
        items={albums.data}
        keyExtractor={album => album.id}
        firstFrameItemCount={2}
        renderItem={({ item: album }) => (
          <ArtistAlbumRow
            album={album}
            selectStars={selectStars}
            isExpanded={album.id === expandedAlbumId}
            onToggle={toggleRow}
          />
        )}
        ListHeaderComponent={
          <ArtistHeader artist={details.data} selectStars={selectStars} />
        }
        emptyState={
          <EmptyState
            icon={Disc3}
            title={t('artist.emptyTitle')}
            message={t('artist.emptyMessage')}
          >
            <Button
              label={t('artist.addAlbum')}
              onPress={() =>
                requireMember(() =>
                  navigation.navigate('AddAlbum', { artistName }),
                )
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ArtistScreen;
