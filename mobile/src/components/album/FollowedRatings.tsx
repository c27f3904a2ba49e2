import type { FollowedRating } from '@fullspin/contract/compare';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { memo, type ReactElement } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNextPageRequest } from '../../hooks/useNextPageRequest';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import { compareApi } from '../../redux/api/compare';
import { selectIsMember } from '../../redux/session';
import SectionTitle from '../SectionTitle';
import FollowedRatingButton from './FollowedRatingButton';

const SCREENFUL_COUNT = 6;

const renderRating: ListRenderItem<FollowedRating> = ({ item }) => (
  <FollowedRatingButton {...item} />
);

interface Props {
  albumId: string;
}

/** The stars that the user's followees gave an album. It renders nothing if there are none. */
const FollowedRatings = ({ albumId }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const isMember = useAppSelector(selectIsMember);
  const ratings = usePagedResource(
    compareApi.endpoints.getFollowedRatings,
    isMember ? albumId : skipToken,
  );
  const requestNextPage = useNextPageRequest(ratings);
  if (!ratings.data?.length) {
    return null;
  }

  return (
    <View>
      <SectionTitle title={t('compare.peopleYouFollow')} />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={ratings.data}
        keyExtractor={({ user }) => user.id}
        onEndReached={requestNextPage}
        contentContainerStyle={styles.content}
        initialNumToRender={SCREENFUL_COUNT}
        renderItem={renderRating}
      />
    </View>
  );
};

export default memo(FollowedRatings);

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
