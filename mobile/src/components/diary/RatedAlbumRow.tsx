import type { RatedAlbum } from '@fullspin/contract/ratedAlbums';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { toLocalDate } from '../../utils/dates';
import AlbumRow from '../AlbumRow';
import AppText from '../AppText';
import Stars from '../Stars';

interface Props {
  rating: RatedAlbum;
}

const RatedAlbumRow = ({ rating }: Props): ReactElement => {
  const { formatShortDate } = useFormatters();
  return (
    <AlbumRow album={rating.album}>
      <View style={styles.details}>
        <Stars value={rating.stars} />
        <AppText variant="time" color="secondary">
          {formatShortDate(toLocalDate(new Date(rating.givenAt)))}
        </AppText>
      </View>
    </AlbumRow>
  );
};

export default RatedAlbumRow;

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
