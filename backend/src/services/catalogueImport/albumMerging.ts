import type { StoredAlbum } from '../catalogue/catalogueRows';

/** Keeps `preferredDate` unless `otherDate` is the same date with more precision. */
const mergeDates = (
  preferredDate: string | null,
  otherDate: string | null,
): string | null =>
  otherDate?.startsWith(preferredDate ?? '') ? otherDate : preferredDate;

interface MergeOptions {
  /** If false, `draft` only fills the album's gaps. */
  overwrite: boolean;
  isEdition: boolean;
}

/** Merges the facts of `draft` into `album`, in place. Returns true if any changed. */
export const mergeAlbum = (
  album: StoredAlbum,
  draft: StoredAlbum,
  { overwrite, isEdition }: MergeOptions,
): boolean => {
  const [preferred, other] = overwrite ? [draft, album] : [album, draft];
  const mergedAlbum: StoredAlbum = {
    ...preferred,
    id: album.id,
    artist_id: album.artist_id,
    cover_key: album.cover_key,
    release_date: mergeDates(preferred.release_date, other.release_date),
    genre: preferred.genre ?? other.genre,
    track_count: preferred.track_count ?? other.track_count,
    popularity: Math.max(album.popularity, draft.popularity),
  };
  // Reissues add bonus tracks, so the shortest edition is closest to the original.
  if (
    isEdition &&
    album.source === draft.source &&
    album.track_count &&
    draft.track_count
  ) {
    mergedAlbum.track_count = Math.min(album.track_count, draft.track_count);
  }
  const isChanged = (Object.keys(mergedAlbum) as (keyof StoredAlbum)[]).some(
    column => mergedAlbum[column] !== album[column],
  );
  Object.assign(album, mergedAlbum);
  return isChanged;
};
