import type { FollowDirection } from '@fullspin/contract/follows';
import type { UserProfile } from '@fullspin/contract/users';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Chip from '../Chip';
import Figure from '../Figure';

/** On a narrow phone the avatar shrinks, which leaves room for the figures' labels. */
const AVATAR_MAX_WIDTH_RATIO = 0.23;

interface Props {
  user: UserProfile;
}

const ProfileSummary = ({ user }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatters();
  const { width } = useSafeAreaFrame();
  const avatarSize = Math.min(
    SIZES.profileAvatar,
    Math.round(width * AVATAR_MAX_WIDTH_RATIO),
  );

  const createListOpener = (
    direction: FollowDirection,
  ): (() => void) | undefined =>
    user.isContentVisible
      ? () => navigation.navigate('Follows', { userId: user.id, direction })
      : undefined;

  return (
    <View style={styles.summary}>
      <View style={styles.figures}>
        <View style={styles.avatar}>
          <Avatar user={user} size={avatarSize} />
        </View>
        <Figure
          value={formatNumber(user.albumCount)}
          label={t('profile.albums', { count: user.albumCount })}
        />
        <Figure
          value={formatNumber(user.followerCount)}
          label={t('profile.followers', { count: user.followerCount })}
          onPress={createListOpener('followers')}
        />
        <Figure
          value={formatNumber(user.followingCount)}
          label={t('profile.following', { count: user.followingCount })}
          onPress={createListOpener('following')}
        />
      </View>
      <View style={styles.wrappingRow}>
        <AppText isBold style={styles.name}>
          {user.displayName}
        </AppText>
        {user.followsViewer && (
          <AppText variant="label" color="secondary">
            {t('profile.followsYou')}
          </AppText>
        )}
      </View>
      {user.bio !== '' && <AppText>{user.bio}</AppText>}
      {user.isHidden && (
        <AppText variant="label" color="danger">
          {t('profile.hidden')}
        </AppText>
      )}
      <View style={[styles.wrappingRow, styles.genres]}>
        {user.favouriteGenres.map(genre => (
          <Chip key={genre} label={t(`genres.${genre}`)} />
        ))}
      </View>
    </View>
  );
};

export default memo(ProfileSummary);

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.row,
  },
  avatar: { marginRight: SPACING.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
  genres: { marginTop: SPACING.xs },
});
