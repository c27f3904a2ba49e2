import type { Album } from '@fullspin/contract/albums';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { formatAlbumCredit } from '../../utils/albums';
import AppText from '../AppText';
import Cover from '../Cover';
import { useIsCompact } from '../../hooks/useIsCompact';

const COVER_SIZE = 96;

interface Props {
  album: Album;
  /** Further lines under the artist. */
  children?: ReactNode;
}

const AlbumSummary = ({ album, children }: Props): ReactElement => {
  const coverSize = useIsCompact() ? SIZES.rowCover : COVER_SIZE;

  return (
    <View style={styles.summary}>
      <Cover album={album} size={coverSize} radius={RADII.md} />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {album.title}
        </AppText>
        <AppText variant="secondary" color="secondary" numberOfLines={1}>
          {formatAlbumCredit(album)}
        </AppText>
        {children}
      </View>
    </View>
  );
};

export default AlbumSummary;

const styles = StyleSheet.create({
  // The minimum height keeps Another under the finger from one pick to the next.
  summary: {
    minHeight: COVER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
