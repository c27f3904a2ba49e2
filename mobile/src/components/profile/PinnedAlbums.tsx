import type { Album } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTileSize } from '../../hooks/useTileSize';
import { joinDetails } from '../../utils/albums';
import Cover from '../Cover';
import SectionTitle from '../SectionTitle';
import Touchable from '../Touchable';

interface Props {
  albums: Album[];
}

const PinnedAlbums = ({ albums }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const coverSize = useTileSize(LIMITS.pinnedAlbumMaxCount);
  if (albums.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionTitle title={t('profile.favouriteAlbums')} />
      <View style={styles.covers}>
        {albums.map(album => (
          <Touchable
            key={album.id}
            aria-label={joinDetails([album.title, album.artistName])}
            onPress={() => navigation.navigate('Album', { albumId: album.id })}
          >
            <Cover album={album} size={coverSize} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

export default PinnedAlbums;

const styles = StyleSheet.create({
  covers: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
