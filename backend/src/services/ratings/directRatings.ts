import { applyDirectRating, type Rating } from '@fullspin/contract/ratings';

import type { Database } from '../../db/database';
import { runUserTransaction } from '../../db/userTransaction';
import { saveRatingChanges } from './ratingChanges';

export const setDirectRating = (
  db: Database,
  userId: string,
  albumId: string,
  stars: number,
): Promise<Rating> =>
  runUserTransaction(db, userId, async transaction => {
    const rating = applyDirectRating({
      stars,
      givenAt: new Date().toISOString(),
    });
    await saveRatingChanges(transaction, [{ userId, albumId, rating }]);
    return rating;
  });

/** Removes the rating, whatever its source. Logs keep their stars. */
export const deleteRating = (
  db: Database,
  userId: string,
  albumId: string,
): Promise<void> =>
  runUserTransaction(db, userId, transaction =>
    saveRatingChanges(transaction, [{ userId, albumId, rating: null }]),
  );
