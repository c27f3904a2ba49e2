import type { Album } from '@fullspin/contract/albums';
import { useCallback } from 'react';

import { t } from '../locales/i18n';
import { buildSetRating } from '../redux/outbox/operationBuilders';
import { writeQueued } from '../redux/outbox/outboxSlice';
import { useAppDispatch } from './useAppStore';
import { useListenLaterPrompt } from './useListenLaterPrompt';
import { useRequireMember } from './useRequireMember';
import { useToast } from './useToast';

type RateAlbum = (
  album: Album,
  previousStars: number | null,
  stars: number | null,
) => void;

/** Returns a function that sets a direct rating, or removes the rating if `stars` is null. */
export const useRateAlbum = (): RateAlbum => {
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const offerRemoval = useListenLaterPrompt();
  const showToast = useToast();

  return useCallback<RateAlbum>(
    (album, previousStars, stars) =>
      requireMember(() => {
        dispatch(writeQueued(buildSetRating(album, previousStars, stars)));
        if (stars !== null) {
          void offerRemoval(album);
          return;
        }
        showToast(t('log.ratingRemoved'), {
          label: t('common.undo'),
          onPress: () =>
            dispatch(writeQueued(buildSetRating(album, null, previousStars))),
        });
      }),
    [dispatch, offerRemoval, requireMember, showToast],
  );
};
