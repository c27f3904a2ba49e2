import type { FollowedRating } from '@fullspin/contract/compare';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import Avatar from '../Avatar';
import Stars from '../Stars';
import Touchable from '../Touchable';

const STAR_SIZE = 11;

const FollowedRatingButton = ({
  user,
  stars,
}: FollowedRating): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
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
  );
};

export default memo(FollowedRatingButton);

const styles = StyleSheet.create({
  rating: { alignItems: 'center', gap: SPACING.xs },
});
