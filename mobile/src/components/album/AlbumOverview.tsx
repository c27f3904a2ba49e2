import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { Album } from '@fullspin/contract/albums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import DeferredContent from '../DeferredContent';
import RejectedWrites from '../log/RejectedWrites';
import AlbumActions from './AlbumActions';
import AlbumHeading from './AlbumHeading';
import OwnRatingCard from './OwnRatingCard';
import RatingSummary from './RatingSummary';

interface Props {
  album: Album;
  details: AlbumDetails | undefined;
}

/** The top of the Album screen. The album and its controls show in the first frame. */
const AlbumOverview = ({ album, details }: Props): ReactElement => (
  <>
    <RejectedWrites albumId={album.id} />
    <View style={styles.sections}>
      <AlbumHeading album={album} trackCount={details?.trackCount} />
      <AlbumActions album={album} />
      <OwnRatingCard album={album} />
      <DeferredContent>
        {details && <RatingSummary album={details} />}
      </DeferredContent>
    </View>
  </>
);

export default memo(AlbumOverview);

const styles = StyleSheet.create({
  sections: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
