import { skipToken } from '@reduxjs/toolkit/query/react';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNextPageRequest } from '../../hooks/useNextPageRequest';
import { usePagedResource } from '../../hooks/usePagedResource';
import { compareApi } from '../../redux/api/compare';
import { selectIsMember } from '../../redux/session';
import { joinDetails } from '../../utils/albums';
import Avatar from '../Avatar';
import SectionTitle from '../SectionTitle';
import Stars from '../Stars';
import Touchable from '../Touchable';

const STAR_SIZE = 11;

interface Props {
  albumId: string;
}

/** The stars that the user's followees gave an album. It renders nothing if there are none. */
const FollowedRatings = ({ albumId }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
        renderItem={({ item: { user, stars } }) => (
          <Touchable
            aria-label={joinDetails([
              user.handle,
              t('common.stars', { count: stars }),
            ])}
            onPress={() => navigation.navigate('User', { userId: user.id })}
            style={styles.rating}
          >
            <Avatar user={user} />
            <Stars value={stars} size={STAR_SIZE} />
          </Touchable>
        )}
      />
    </View>
  );
};

export default memo(FollowedRatings);

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  rating: { alignItems: 'center', gap: SPACING.xs },
});
