import type { Album } from '@fullspin/contract/albums';
import type { Tier } from '@fullspin/contract/lists';

export type DraftTier = Pick<Tier, 'label' | 'albums'>;

/** A tier's index, or the pool of unranked albums. */
export type TierTarget = number | 'pool';

const TIER_LABELS = ['S', 'A', 'B', 'C', 'D', 'E', 'F', 'G'];
const DEFAULT_TIER_COUNT = 5;

export const DEFAULT_TIERS: DraftTier[] = TIER_LABELS.slice(
  0,
  DEFAULT_TIER_COUNT,
).map(label => ({ label, albums: [] }));

export const getTierAlbums = (tiers: DraftTier[]): Album[] =>
  tiers.flatMap(tier => tier.albums);

export const removeAlbum = (albums: Album[], album: Album): Album[] =>
  albums.filter(({ id }) => id !== album.id);

/** Puts `album` at `index`, by default the end, and removes it from any other position. */
export const insertAlbum = (
  albums: Album[],
  album: Album,
  index: number = albums.length,
): Album[] => {
  const otherAlbums = removeAlbum(albums, album);
  return [...otherAlbums.slice(0, index), album, ...otherAlbums.slice(index)];
};

export const moveAlbumToTier = (
  tiers: DraftTier[],
  album: Album,
  target: TierTarget,
  albumIndex?: number,
): DraftTier[] =>
  tiers.map((tier, tierIndex) => ({
    ...tier,
    albums:
      tierIndex === target
        ? insertAlbum(tier.albums, album, albumIndex)
        : removeAlbum(tier.albums, album),
  }));

/** Appends a tier with the letter after the last one in use, or else any unused letter. */
export const addTier = (tiers: DraftTier[]): DraftTier[] => {
  const usedLabels = tiers.map(tier => tier.label);
  const lastIndex = Math.max(
    ...usedLabels.map(label => TIER_LABELS.indexOf(label)),
  );
  const label =
    TIER_LABELS[lastIndex + 1] ??
    TIER_LABELS.find(candidate => !usedLabels.includes(candidate)) ??
    '';
  return [...tiers, { label, albums: [] }];
};

export const renameTier = (
  tiers: DraftTier[],
  tierIndex: number,
  label: string,
): DraftTier[] =>
  tiers.map((tier, index) => (index === tierIndex ? { ...tier, label } : tier));

/** The pool is every album that is in no tier, so the removed tier's albums return to it. */
export const removeTier = (
  tiers: DraftTier[],
  tierIndex: number,
): DraftTier[] => tiers.filter((_tier, index) => index !== tierIndex);
