import type { Album } from '@fullspin/contract/albums';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { joinDetails } from '../utils/albums';
import { RECORD_GEOMETRY } from '../utils/artwork';
import Cover from './Cover';
import { BADGE_SIZE } from './listenLater/BookmarkBadge';
import BookmarkButton from './listenLater/BookmarkButton';
import Touchable from './Touchable';

/** The least distance from the cover's centre down to the bookmark's touch target. */
const CENTER_CLEARANCE = 6;

interface Props {
  album: Album;
  size: number;
  radius?: number;
  /** Appended to the cover's accessible name. */
  detail?: string;
  /** A badge or a caption. */
  children?: ReactNode;
}

/**
 * A cover that opens the Album screen, with the bookmark where a drawn sleeve has its record's label.
 * On a small cover the bookmark's touch target extends below the edge, so that the centre opens the album.
 */
const CoverButton = ({
  album,
  size,
  radius,
  detail,
  children,
}: Props): ReactElement => {
  const navigation = useAppNavigation();
  const badgeOffset = Math.min(
    size * RECORD_GEOMETRY.center - BADGE_SIZE / 2,
    size - BADGE_SIZE - 2,
  );
  const targetTop = Math.max(
    size - SIZES.touchTarget,
    size / 2 + CENTER_CLEARANCE,
  );

  return (
    <View style={{ width: size }}>
      <Touchable
        aria-label={joinDetails([album.title, album.artistName, detail])}
        onPress={() => navigation.navigate('Album', { albumId: album.id })}
      >
        <Cover album={album} size={size} radius={radius} />
      </Touchable>
      {children}
      <BookmarkButton
        album={album}
        variant="badge"
        style={[
          styles.bookmark,
          {
            top: targetTop,
            paddingTop: badgeOffset - targetTop,
            paddingRight: size - badgeOffset - BADGE_SIZE,
          },
        ]}
      />
    </View>
  );
};

export default CoverButton;

const styles = StyleSheet.create({
  bookmark: {
    position: 'absolute',
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
  },
});
