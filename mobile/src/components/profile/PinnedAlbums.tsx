import type { Album } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTileSize } from '../../hooks/useTileSize';
import { useTranslation } from '../../hooks/useTranslation';
import CoverButton from '../CoverButton';
import SectionTitle from '../SectionTitle';

interface Props {
  albums: Album[];
}

const PinnedAlbums = ({ albums }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const coverSize = useTileSize(LIMITS.pinnedAlbumMaxCount);
  if (albums.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionTitle title={t('profile.favouriteAlbums')} />
      <View style={styles.covers}>
        {albums.map(album => (
          <CoverButton key={album.id} album={album} size={coverSize} />
        ))}
      </View>
    </View>
  );
};

export default memo(PinnedAlbums);

const styles = StyleSheet.create({
  covers: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
