import type { Album } from '@fullspin/contract/albums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../constants/theme';
import { isDeepEqual } from '../utils/isDeepEqual';
import CoverPlaceholder from './CoverPlaceholder';
import MediaImage from './MediaImage';

interface Props {
  album: Pick<Album, 'id' | 'title' | 'coverUrl'>;
  size: number;
  radius?: number;
}

/** The placeholder lies under the image, so it also shows while the image loads or if it fails. */
const Cover = ({ album, size, radius = RADII.sm }: Props): ReactElement => (
  <View
    aria-hidden
    style={[styles.cover, { width: size, height: size, borderRadius: radius }]}
  >
    <CoverPlaceholder album={album} size={size} />
    {album.coverUrl !== null && <MediaImage path={album.coverUrl} />}
  </View>
);

export default memo(Cover, isDeepEqual);

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', pointerEvents: 'none' },
});
