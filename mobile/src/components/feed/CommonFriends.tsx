import type { CommonFriend } from '@fullspin/contract/follows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import AppText from '../AppText';
import Avatar from '../Avatar';
import FollowButton from '../follows/FollowButton';
import SectionTitle from '../SectionTitle';
import Touchable from '../Touchable';

const AVATAR_SIZE = 52;

interface Props {
  users: CommonFriend[];
}

const CommonFriends = ({ users }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (users.length === 0) {
    return null;
  }

  return (
    <View
      role="region"
      aria-label={t('feed.commonFriends')}
      style={styles.section}
    >
      <SectionTitle title={t('feed.commonFriends')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {users.map(user => (
          <View key={user.id} style={styles.card}>
            <Touchable
              onPress={() => navigation.push('User', { userId: user.id })}
              style={styles.user}
            >
              <Avatar user={user} size={AVATAR_SIZE} />
              <AppText isBold numberOfLines={1} style={styles.handle}>
                {user.handle}
              </AppText>
              <AppText variant="time" color="secondary" isCentered>
                {t('feed.commonFriendCount', { count: user.commonFriendCount })}
              </AppText>
            </Touchable>
            <FollowButton user={user} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

export default CommonFriends;

const styles = StyleSheet.create({
  section: {
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.lg,
    backgroundColor: COLORS.well,
  },
  cards: { gap: SPACING.row, paddingHorizontal: SPACING.lg },
  card: {
    minWidth: 150,
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.page,
  },
  user: { alignItems: 'center', gap: SPACING.xxs },
  handle: { marginTop: SPACING.xs },
});
