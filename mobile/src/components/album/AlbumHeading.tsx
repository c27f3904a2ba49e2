import { type Album, getReleaseYear } from '@fullspin/contract/albums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';
import Cover from '../Cover';
import Touchable from '../Touchable';

const COVER_WIDTH_RATIO = 0.4;
/** A longer title and artist name, taken together, are set under the cover, where they have the full width. */
const SHORT_HEADING_MAX_LENGTH = 60;

interface Props {
  album: Album;
  trackCount: number | null | undefined;
}

const AlbumHeading = ({ album, trackCount }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width } = useSafeAreaFrame();
  const isShort =
    album.title.length + album.artistName.length <= SHORT_HEADING_MAX_LENGTH;

  return (
    <View style={[styles.heading, isShort && styles.row]}>
      <Cover
        album={album}
        size={Math.round(width * COVER_WIDTH_RATIO)}
        radius={RADII.lg}
      />
      <View style={isShort && styles.text}>
        <AppText role="heading" variant={isShort ? 'figure' : 'title'}>
          {album.title}
        </AppText>
        <Touchable
          role="link"
          onPress={() =>
            navigation.navigate('Artist', { artistId: album.artistId })
          }
          style={styles.artist}
        >
          <AppText color="link" isBold>
            {album.artistName}
          </AppText>
        </Touchable>
        <AppText variant="secondary" color="secondary">
          {joinDetails([
            getReleaseYear(album.releaseDate),
            album.genre && t(`genres.${album.genre}`),
            trackCount && t('album.trackCount', { count: trackCount }),
          ])}
        </AppText>
      </View>
    </View>
  );
};

export default memo(AlbumHeading);

const styles = StyleSheet.create({
  heading: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { flex: 1 },
  // The touch target overlaps the lines around it, so that they stay close together.
  artist: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.row,
    zIndex: 1,
  },
});
