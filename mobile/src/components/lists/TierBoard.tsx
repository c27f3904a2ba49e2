import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import { type DraftTier, getTierAlbums } from '../../utils/listEdits';
import AppText from '../AppText';
import AlbumPool from './AlbumPool';
import DropZone from './DropZone';
import EditableTier from './EditableTier';
import { useTierLayout } from './useTierLayout';
import { useTierMoves } from './useTierMoves';

const MAX_COLUMN_COUNT = 5;

interface Props {
  artistId: string;
  tiers: DraftTier[];
  header: ReactNode;
  onChange: (tiers: DraftTier[]) => void;
}

/** The scrolling tiers, above a pool that stays in view. */
const TierBoard = ({
  artistId,
  tiers,
  header,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const layout = useTierLayout(tiers, MAX_COLUMN_COUNT);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const moves = useTierMoves(tiers, onChange);

  return (
    <Sortable.MultiZoneProvider>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>{header}</View>
        {tiers.map((tier, index) => (
          <EditableTier
            key={index}
            tier={tier}
            tierIndex={index}
            moves={moves}
            scrollRef={scrollRef}
            {...layout}
          />
        ))}
      </Animated.ScrollView>
      <DropZone
        label={t('lists.pool')}
        onHoverChange={isHovered => moves.trackHover('pool', isHovered)}
        style={styles.pool}
      >
        <AppText variant="label" color="secondary" style={styles.hint}>
          {t('lists.dragHint')}
        </AppText>
        <AlbumPool
          artistId={artistId}
          rankedAlbums={getTierAlbums(tiers)}
          onPress={album => moves.openMoveMenu(album, 'pool')}
          onDrop={album => moves.dropAlbum(album, 'pool')}
        />
      </DropZone>
    </Sortable.MultiZoneProvider>
  );
};

export default TierBoard;

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  header: { marginBottom: SPACING.xs },
  pool: { gap: SPACING.sm, paddingTop: SPACING.row },
  hint: { paddingHorizontal: SPACING.lg },
});
