import type { Album } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { RADII, SPACING } from '../../constants/theme';
import { useDialog } from '../../hooks/useDialog';
import { useTierLayout } from '../../hooks/useTierLayout';
import { useToast } from '../../hooks/useToast';
import {
  type DraftTier,
  getTierAlbums,
  moveAlbumToTier,
  type TierTarget,
} from '../../utils/listEdits';
import AppText from '../AppText';
import Cover from '../Cover';
import AlbumPool from './AlbumPool';
import AlbumSortGrid from './AlbumSortGrid';
import DropZone from './DropZone';
import SortableButton from './SortableButton';
import TierLabel from './TierLabel';

const MAX_COLUMN_COUNT = 5;
/** Lets a drag scroll past its own tier to any other. */
const MAX_OVERSCROLL = 3000;

interface Props {
  artistId: string;
  tiers: DraftTier[];
  header: ReactNode;
  onChange: (tiers: DraftTier[]) => void;
}

/** The tiers above the pool. An album moves by drag and drop, or through the menu that a tap opens. */
const TierBoard = ({
  artistId,
  tiers,
  header,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { showMenu } = useDialog();
  const showToast = useToast();
  const { labelWidth, coverSize, columnCount } = useTierLayout(
    tiers,
    MAX_COLUMN_COUNT,
  );
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hoveredTargets = useRef(new Set<TierTarget>()).current;

  const moveAlbum = (
    album: Album,
    target: TierTarget,
    index?: number,
  ): void => {
    const movedTiers = moveAlbumToTier(tiers, album, target, index);
    const limit = LIMITS.tierListAlbumMaxCount;
    if (getTierAlbums(movedTiers).length > limit) {
      showToast(t('lists.listFull', { limit }));
    } else {
      onChange(movedTiers);
    }
  };

  const trackHover = (target: TierTarget, isHovered: boolean): void => {
    if (isHovered) {
      hoveredTargets.add(target);
    } else {
      hoveredTargets.delete(target);
    }
  };

  const dropAlbum = (
    album: Album,
    source: TierTarget,
    index?: number,
  ): void => {
    // A tier that is scrolled behind the pool is hovered too.
    const [target = source] = hoveredTargets.has('pool')
      ? (['pool'] as const)
      : hoveredTargets;
    hoveredTargets.clear();
    moveAlbum(album, target, target === source ? index : undefined);
  };

  const openMoveMenu = async (
    album: Album,
    source: TierTarget,
  ): Promise<void> => {
    const target = await showMenu<TierTarget>(
      album.title,
      [
        ...tiers.map(({ label }, value) => ({ value, label })),
        { value: 'pool' as const, label: t('lists.pool') },
      ].map(option => ({ ...option, isSelected: option.value === source })),
    );
    if (target !== undefined && target !== source) {
      moveAlbum(album, target);
    }
  };

  return (
    <Sortable.MultiZoneProvider>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <View style={styles.header}>{header}</View>
        {tiers.map(({ label, albums }, tierIndex) => (
          <DropZone
            key={tierIndex}
            label={t('lists.tier', { label })}
            onHoverChange={isHovered => trackHover(tierIndex, isHovered)}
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
                onDrop={(album, index) => dropAlbum(album, tierIndex, index)}
                renderItem={({ item: album }) => (
                  <SortableButton
                    label={album.title}
                    onPress={() => openMoveMenu(album, tierIndex)}
                  >
                    <Cover album={album} size={coverSize} />
                  </SortableButton>
                )}
              />
            </View>
          </DropZone>
        ))}
      </Animated.ScrollView>
      <DropZone
        label={t('lists.pool')}
        onHoverChange={isHovered => trackHover('pool', isHovered)}
        style={styles.pool}
      >
        <AppText variant="label" color="secondary" style={styles.hint}>
          {t('lists.dragHint')}
        </AppText>
        <AlbumPool
          artistId={artistId}
          rankedAlbums={getTierAlbums(tiers)}
          onPress={album => openMoveMenu(album, 'pool')}
          onDrop={album => dropAlbum(album, 'pool')}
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
  tier: { flexDirection: 'row', gap: SPACING.xs, borderRadius: RADII.sm },
  albums: { flex: 1 },
  pool: { gap: SPACING.sm, paddingTop: SPACING.row },
  hint: { paddingHorizontal: SPACING.lg },
});
