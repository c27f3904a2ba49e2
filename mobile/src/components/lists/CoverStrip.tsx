import type { Album } from '@fullspin/contract/albums';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Cover from '../Cover';

interface Props {
  albums: Album[];
  coverSize: number;
  /** If above `albums.length`, the last cover is replaced by the number not shown. */
  albumCount?: number;
}

/** One line of covers in a list preview. */
const CoverStrip = ({
  albums,
  coverSize,
  albumCount = albums.length,
}: Props): ReactElement => {
  const isTruncated = albumCount > albums.length;
  const shownAlbums = isTruncated ? albums.slice(0, -1) : albums;
  return (
    <View style={styles.strip}>
      {shownAlbums.map(album => (
        <Cover key={album.id} album={album} size={coverSize} />
      ))}
      {isTruncated && (
        <AppText color="secondary" isBold isCentered style={styles.remainder}>
          +{albumCount - shownAlbums.length}
        </AppText>
      )}
    </View>
  );
};

export default CoverStrip;

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.well,
  },
  remainder: { flex: 1 },
});
