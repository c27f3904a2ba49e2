import { type Album, getReleaseYear } from '@fullspin/contract/albums';

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (
  parts: (string | number | null | undefined | false)[],
): string => parts.filter(Boolean).join(' · ');

/** "Miles Davis · 1959", without the year if it is unknown. */
export const formatAlbumCredit = (album: Album): string =>
  joinDetails([album.artistName, getReleaseYear(album.releaseDate)]);
