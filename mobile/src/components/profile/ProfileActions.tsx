import type { UserProfile } from '@fullspin/contract/users';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import Button from '../Button';
import MessageButton from '../chat/MessageButton';
import FollowButton from '../follows/FollowButton';

interface Props {
  user: UserProfile;
  isOwnProfile: boolean;
}

const ProfileActions = ({ user, isOwnProfile }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();

  if (isOwnProfile) {
    return (
      <View style={styles.actions}>
        <Button
          label={t('profile.edit')}
          variant="secondary"
          size="small"
          onPress={() =>
            requireMember(() => navigation.navigate('EditProfile'))
          }
          style={styles.button}
        />
        {user.followRequestCount > 0 && (
          <Button
            label={t('profile.requestCount', {
              count: user.followRequestCount,
            })}
            size="small"
            onPress={() => navigation.navigate('FollowRequests')}
            style={styles.button}
          />
        )}
      </View>
    );
  }

  const openComparison = (): void =>
    navigation.navigate('Compare', { userId: user.id });
  return (
    <View style={styles.actions}>
      <FollowButton user={user} style={styles.button} />
      <MessageButton userId={user.id} style={styles.button} />
      {user.isContentVisible && (
        <Button
          label={t('compare.title')}
          variant="secondary"
          size="small"
          onPress={() =>
            requireMember(openComparison, { allowSuspended: true })
          }
          style={styles.button}
        />
      )}
    </View>
  );
};

export default memo(ProfileActions);

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  button: { flexGrow: 1 },
});
