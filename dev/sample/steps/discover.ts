import { updateProfile } from '@fullspin/backend/services/profiles/ownProfile';

import type { SampleStep } from '../types';

/** The longest diary covers its genres' sample albums, so Discover needs two other genres to draw on. */
export const changeFavouriteGenres: SampleStep = async ({
  context,
  userIds,
}) => {
  await updateProfile(context.db, userIds.crate_digger, {
    favouriteGenres: ['jazz', 'soul', 'rock', 'indie', 'folk'],
  });
};
