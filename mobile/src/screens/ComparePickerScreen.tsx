import type { User } from '@fullspin/contract/profiles';
import { skipToken } from '@reduxjs/toolkit/query/react';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useMemo } from 'react';

import AlbumRow from '../components/AlbumRow';
import AppText from '../components/AppText';
import NamedStars from '../components/compare/NamedStars';
import EmptyState from '../components/EmptyState';
import FindPeopleButton from '../components/follows/FindPeopleButton';
import MemberRow from '../components/MemberRow';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import Stars from '../components/Stars';
import { useAppSelector } from '../hooks/useAppStore';
import { useLocalWrites } from '../hooks/useLocalWrites';
import { usePagedResource } from '../hooks/usePagedResource';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { albumsApi } from '../redux/api/albums';
import { compareApi } from '../redux/api/compare';
import { followsApi } from '../redux/api/follows';
import { projectStars } from '../redux/outbox/projections';
import { selectUserId } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';

interface Friend {
  user: User;
  stars: number | null;
}

/** Lists the followees who rated the album, and then the other followees. */
const ComparePickerScreen = ({
  navigation,
  route,
}: StackScreenProps<'ComparePicker'>): ReactElement => {
  const { t } = useTranslation();
  const { albumId } = route.params;
  const userId = useAppSelector(selectUserId);
  const album = useResource(albumsApi.endpoints.getAlbum, albumId);
  const localWrites = useLocalWrites(album);
  const ratings = usePagedResource(
    compareApi.endpoints.getFollowedRatings,
    albumId,
  );
  const hasAllRatings = ratings.data !== undefined && !ratings.hasNextPage;
  const followees = usePagedResource(
    followsApi.endpoints.getFollows,
    userId && hasAllRatings ? { userId, direction: 'following' } : skipToken,
  );

  const friends = useMemo((): Friend[] => {
    const raters = ratings.data ?? [];
    const raterIds = new Set(raters.map(({ user }) => user.id));
    const others = (followees.data ?? []).filter(({ id }) => !raterIds.has(id));
    return [...raters, ...others.map(user => ({ user, stars: null }))];
  }, [followees.data, ratings.data]);
  const ownStars = projectStars(
    albumId,
    album.data?.viewerRating?.stars ?? null,
    localWrites,
  );

  return (
    <Screen title={t('compare.title')}>
      <PagedList
        resource={hasAllRatings ? followees : ratings}
        items={friends}
        keyExtractor={({ user }) => user.id}
        ListHeaderComponent={
          <>
            {album.data && (
              <AlbumRow album={album.data}>
                {ownStars !== null && (
                  <NamedStars name={t('compare.you')} stars={ownStars} />
                )}
              </AlbumRow>
            )}
            {friends.length > 0 && (
              <SectionTitle title={t('compare.pickerTitle')} />
            )}
          </>
        }
        renderItem={({ item: { user, stars } }) => (
          <MemberRow
            user={user}
            onPress={() => navigation.navigate('Compare', { userId: user.id })}
          >
            {stars === null ? (
              <AppText variant="label" color="secondary">
                {t('compare.notRated')}
              </AppText>
            ) : (
              <Stars value={stars} />
            )}
          </MemberRow>
        )}
        emptyState={
          <EmptyState
            icon={Scale}
            title={t('compare.noFriendsTitle')}
            message={t('compare.noFriendsMessage')}
          >
            <FindPeopleButton />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ComparePickerScreen;
