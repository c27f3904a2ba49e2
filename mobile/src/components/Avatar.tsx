import { getAvatarStorageKey, getMediaUrl } from '@fullspin/contract/media';
import type { User } from '@fullspin/contract/profiles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { RADII, SIZES } from '../constants/theme';
import { getArtworkPalette, getInitials } from '../utils/artwork';
import MediaImage from './MediaImage';

interface Props {
  user: Pick<User, 'id' | 'displayName' | 'avatarKey'>;
  size?: number;
}

const Avatar = ({ user, size = SIZES.rowAvatar }: Props): ReactElement => {
  const { background, foreground } = getArtworkPalette(user.id);
  const initials = getInitials(user.displayName.trim());
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            { color: foreground, fontSize: size * 0.36 },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <UserRound color={foreground} size={size / 2} />
      )}
      {user.avatarKey !== null && (
        <MediaImage path={getMediaUrl(getAvatarStorageKey(user.avatarKey))} />
      )}
    </View>
  );
};

export default Avatar;

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  initials: { fontWeight: '700' },
});
