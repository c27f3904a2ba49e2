import { getAvatarStorageKey, getMediaUrl } from '@fullspin/contract/media';
import type { User } from '@fullspin/contract/profiles';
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
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: foreground, fontSize: size * 0.36 }]}
      >
        {getInitials(user.displayName)}
      </Text>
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
