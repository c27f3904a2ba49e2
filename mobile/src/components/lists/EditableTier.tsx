import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { RADII, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import type { DraftTier } from '../../utils/listEdits';
import Cover from '../Cover';
import AlbumSortGrid from './AlbumSortGrid';
import DropZone from './DropZone';
import SortableButton from './SortableButton';
import TierLabel from './TierLabel';
import type { TierLayout } from './useTierLayout';
import type { TierMoves } from './useTierMoves';

/** Lets a drag scroll past its own tier to any other. */
const MAX_OVERSCROLL = 3000;

interface Props extends TierLayout {
  tier: DraftTier;
  tierIndex: number;
  moves: TierMoves;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

const EditableTier = ({
  tier: { label, albums },
  tierIndex,
  moves,
  scrollRef,
  labelWidth,
  coverSize,
  columnCount,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <DropZone
      label={t('lists.tier', { label })}
      onHoverChange={isHovered => moves.trackHover(tierIndex, isHovered)}
      style={[styles.tier, { minHeight: coverSize }]}
    >
      <TierLabel label={label} tierIndex={tierIndex} width={labelWidth} />
      <View style={styles.albums}>
        <AlbumSortGrid
          data={albums}
          columns={columnCount}
          columnGap={SPACING.xs}
          rowGap={SPACING.xs}
          dropAnimationDuration={0}
          scrollableRef={scrollRef}
          autoScrollMaxOverscroll={MAX_OVERSCROLL}
          onDrop={(album, index) => moves.dropAlbum(album, tierIndex, index)}
          renderItem={({ item: album }) => (
            <SortableButton
              label={album.title}
              onPress={() => moves.openMoveMenu(album, tierIndex)}
            >
              <Cover album={album} size={coverSize} />
            </SortableButton>
          )}
        />
      </View>
    </DropZone>
  );
};

export default memo(EditableTier);

const styles = StyleSheet.create({
  tier: { flexDirection: 'row', gap: SPACING.xs, borderRadius: RADII.sm },
  albums: { flex: 1 },
});
