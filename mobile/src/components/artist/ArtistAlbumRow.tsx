import { type Album, getReleaseYear } from '@fullspin/contract/albums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useRateAlbum } from '../../hooks/useRateAlbum';
import { useTranslation } from '../../hooks/useTranslation';
import type { ArtistStarsSelector } from '../../redux/artistStars';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';
import Cover from '../Cover';
import BookmarkButton from '../listenLater/BookmarkButton';
import LogButton from '../log/LogButton';
import StarInput from '../StarInput';
import Stars from '../Stars';
import Touchable from '../Touchable';

interface Props {
  album: Album;
  selectStars: ArtistStarsSelector;
  /** An expanded row shows the star input. */
  isExpanded: boolean;
  onToggle: (albumId: string) => void;
}

const ArtistAlbumRow = ({
  album,
  selectStars,
  isExpanded,
  onToggle,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rateAlbum = useRateAlbum();
  const isCompact = useIsCompact();
  const stars = useAppSelector(state => selectStars(state)[album.id] ?? null);
  const bookmark = <BookmarkButton album={album} variant="icon" />;
  const { title } = album;
  const details = joinDetails([
    getReleaseYear(album.releaseDate),
    album.genre && t(`genres.${album.genre}`),
  ]);
  const ratingText =
    stars === null ? t('artist.notRated') : t('common.stars', { count: stars });

  return (
    <View style={isExpanded && styles.expanded}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('artist.openAlbum', { title })}
          onPress={() => navigation.navigate('Album', { albumId: album.id })}
        >
          <Cover album={album} size={SIZES.rowCover} />
        </Touchable>
        <Touchable
          aria-label={joinDetails([title, details, ratingText])}
          aria-expanded={isExpanded}
          accessibilityHint={t('artist.rateHint')}
          onPress={() => onToggle(album.id)}
          style={styles.text}
        >
          <AppText numberOfLines={2} isBold>
            {title}
          </AppText>
          {details !== '' && (
            <AppText variant="secondary" color="secondary" numberOfLines={1}>
              {details}
            </AppText>
          )}
          <Stars value={stars ?? 0} />
        </Touchable>
        {!isCompact && bookmark}
        <LogButton album={album} />
      </View>
      {isExpanded && (
        <View style={styles.input}>
          <StarInput
            label={t('artist.ratingOf', { title })}
            value={stars}
            onChange={nextStars => rateAlbum(album, stars, nextStars)}
          />
          {isCompact && bookmark}
        </View>
      )}
    </View>
  );
};

export default memo(ArtistAlbumRow);

const styles = StyleSheet.create({
  expanded: { backgroundColor: COLORS.well },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  text: {
    flex: 1,
    minHeight: SIZES.rowCover + SPACING.row * 2,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.row,
  },
  input: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.lg,
    alignItems: 'center',
    paddingBottom: SPACING.row,
  },
});
