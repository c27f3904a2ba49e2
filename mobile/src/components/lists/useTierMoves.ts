import type { Album } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';
import { useMemo, useRef } from 'react';

import { useBookmarkOption } from '../../hooks/useBookmarkOption';
import { useDialog } from '../../hooks/useDialog';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import {
  type DraftTier,
  getTierAlbums,
  moveAlbumToTier,
  type TierTarget,
} from '../../utils/listEdits';

export interface TierMoves {
  trackHover(target: TierTarget, isHovered: boolean): void;
  /** Moves `album` to the hovered target, or else to `index` within `source`. */
  dropAlbum(album: Album, source: TierTarget, index?: number): void;
  openMoveMenu(album: Album, source: TierTarget): Promise<void>;
}

/** Moves albums between the tiers and the pool, by drag and drop or through a menu. */
export const useTierMoves = (
  tiers: DraftTier[],
  onChange: (tiers: DraftTier[]) => void,
): TierMoves => {
  const { t } = useTranslation();
  const { showMenu } = useDialog();
  const showToast = useToast();
  const getBookmarkOption = useBookmarkOption();
  const hoveredTargets = useRef(new Set<TierTarget>()).current;

  return useMemo(() => {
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
      const moves = [
        ...tiers.map(({ label }, target) => ({
          target,
          label: t('lists.tier', { label }),
        })),
        { target: 'pool' as const, label: t('lists.pool') },
      ].map(({ target, label }) => ({
        label,
        isSelected: target === source,
        value: target === source ? undefined : () => moveAlbum(album, target),
      }));
      const runAction = await showMenu(album.title, [
        ...moves,
        getBookmarkOption(album),
      ]);
      runAction?.();
    };

    return { trackHover, dropAlbum, openMoveMenu };
  }, [
    tiers,
    onChange,
    getBookmarkOption,
    hoveredTargets,
    showMenu,
    showToast,
    t,
  ]);
};
