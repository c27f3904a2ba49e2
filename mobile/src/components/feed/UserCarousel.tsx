import type { FollowListUser } from '@fullspin/contract/follows';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import AppText from '../AppText';
import Avatar from '../Avatar';
import FollowButton from '../follows/FollowButton';
import SectionTitle from '../SectionTitle';
import Touchable from '../Touchable';

const AVATAR_SIZE = 52;

interface Props<User> {
  title: string;
  users: User[];
  getReason: (user: User) => string;
}

/** Cards of people to follow. */
const UserCarousel = <User extends FollowListUser>({
  title,
  users,
  getReason,
}: Props<User>): ReactElement | null => {
  const navigation = useAppNavigation();
  if (users.length === 0) {
    return null;
  }

  return (
    <View role="region" aria-label={title} style={styles.section}>
      <SectionTitle title={title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {users.map(user => (
          <View key={user.id} style={styles.card}>
            <Touchable
              onPress={() => navigation.navigate('User', { userId: user.id })}
              style={styles.user}
            >
              <Avatar user={user} size={AVATAR_SIZE} />
              <AppText isBold numberOfLines={1} style={styles.handle}>
                {user.handle}
              </AppText>
              <AppText variant="time" color="secondary" isCentered>
                {getReason(user)}
              </AppText>
            </Touchable>
            <FollowButton user={user} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

export default UserCarousel;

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
