import { randomUUID } from 'node:crypto';

import { createLog } from '@fullspin/backend/services/logs/createLog';
import { updateProfile } from '@fullspin/backend/services/profiles/ownProfile';
import { setDirectRating } from '@fullspin/backend/services/ratings/directRatings';
import { type Album, getReleaseYear } from '@fullspin/contract/albums';
import { LIMITS } from '@fullspin/contract/limits';

import { hashToFraction } from '../hashToFraction';
import { SAMPLE_MEMBERS, type SampleMember } from '../members';
import { SAMPLE_REVIEWS } from '../reviews';
import { getDateDaysAgo } from '../timeline';
import type { Sample, SampleStep } from '../types';

const FAVOURITE_GENRE_STARS = [2, 3, 3, 4, 4, 4, 4, 5, 5, 5];
const OTHER_GENRE_STARS = [1, 2, 3, 3, 3, 4, 4, 4, 4, 5];
const FAVOURITE_GENRE_WEIGHT = 12;
// Reviewed albums appear in many diaries, which gives averages and Compare enough data.
const REVIEWED_ALBUM_WEIGHT = 15;
const RELISTEN_RATIO = 0.15;
const UNSTARRED_RATIO = 0.08;
const DIRECT_RATING_COUNT = 10;

const hasFavouriteGenre = (member: SampleMember, { genre }: Album): boolean =>
  genre !== null && member.favouriteGenres.includes(genre);

const getStars = (member: SampleMember, album: Album): number => {
  const choices = hasFavouriteGenre(member, album)
    ? FAVOURITE_GENRE_STARS
    : OTHER_GENRE_STARS;
  const fraction = hashToFraction('stars', member.handle, album.title);
  return choices[Math.floor(fraction * choices.length)]!;
};

/** Returns a weighted shuffle of the albums that predate the member's diary and lack their review. */
const rankAlbums = (albums: Album[], member: SampleMember): Album[] => {
  const firstYear = getDateDaysAgo(member.diaryDays).getUTCFullYear();
  const getReviewers = (album: Album): string[] =>
    SAMPLE_REVIEWS.filter(({ title }) => title === album.title).map(
      ({ handle }) => handle,
    );
  return albums
    .filter(
      album =>
        (getReleaseYear(album.releaseDate) ?? 0) < firstYear &&
        !getReviewers(album).includes(member.handle),
    )
    .map(album => {
      const weight =
        (hasFavouriteGenre(member, album) ? FAVOURITE_GENRE_WEIGHT : 1) *
        (getReviewers(album).length > 0 ? REVIEWED_ALBUM_WEIGHT : 1);
      return {
        album,
        rank: hashToFraction(member.handle, album.title) / weight,
      };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ album }) => album);
};

const scheduleLogs = (
  sample: Sample,
  member: SampleMember,
  albums: Album[],
): void => {
  const loggedAlbumIds = new Set<string>();
  for (let index = 0; index < member.logCount; index++) {
    const album = albums[index % albums.length]!;
    const daysAgo =
      hashToFraction('date', member.handle, index) * member.diaryDays;
    const isStarred =
      hashToFraction('starred', member.handle, index) >= UNSTARRED_RATIO;
    sample.scheduleEvent(daysAgo, async date => {
      await createLog(sample.context.db, sample.userIds[member.handle], {
        id: randomUUID(),
        albumId: album.id,
        listenedOn: date.toISOString().slice(0, 10),
        stars: isStarred ? getStars(member, album) : null,
        isRelisten: loggedAlbumIds.has(album.id),
      });
      loggedAlbumIds.add(album.id);
    });
  }
};

/** Gives each member logs, direct ratings and pinned albums that follow their favourite genres. */
export const addDiaries: SampleStep = async sample => {
  const { db } = sample.context;
  for (const member of SAMPLE_MEMBERS) {
    const userId = sample.userIds[member.handle];
    const albums = rankAlbums(sample.albums, member);
    const loggedCount = Math.ceil(member.logCount * (1 - RELISTEN_RATIO));
    const loggedAlbums = albums.slice(0, loggedCount);
    const ratedAlbums = albums.slice(
      loggedCount,
      loggedCount + DIRECT_RATING_COUNT,
    );

    scheduleLogs(sample, member, loggedAlbums);
    for (const album of ratedAlbums) {
      sample.scheduleEvent(
        hashToFraction('date', member.handle, album.title) * member.diaryDays,
        () => setDirectRating(db, userId, album.id, getStars(member, album)),
      );
    }
    await updateProfile(db, userId, {
      pinnedAlbumIds: loggedAlbums
        .filter(album => getStars(member, album) === 5)
        .slice(0, LIMITS.pinnedAlbumMaxCount)
        .map(album => album.id),
    });
  }
};
