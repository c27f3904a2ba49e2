import type { Log } from '@fullspin/contract/logs';
import { useCallback } from 'react';

import { t } from '../locales/i18n';
import { type AlbumHistory, selectAlbumHistory } from '../redux/albumHistory';
import {
  buildDeleteLog,
  buildSetRating,
} from '../redux/outbox/operationBuilders';
import { writeQueued } from '../redux/outbox/outboxSlice';
import { useAppStore } from './useAppStore';
import { type DialogRequest, useDialog } from './useDialog';
import { useToast } from './useToast';

interface DeletionChoice {
  /** The stars to give again as a direct rating. */
  keptStars?: number;
}

const buildConfirmation = (
  history: AlbumHistory,
  log: Log,
): DialogRequest<DeletionChoice> => {
  const isLastLog = history.logs.every(({ id }) => id === log.id);
  const stars =
    history.rating?.stars ?? (history.isComplete ? null : log.stars);
  const sentences: string[] = [
    t(log.review ? 'log.deleteWithReview' : 'log.deleteWithoutReview'),
  ];
  const options: DialogRequest<DeletionChoice>['options'] = [
    { value: {}, label: t('log.deleteLog'), isDestructive: true },
  ];

  const { ratingChange } = buildDeleteLog(history, log);
  if (isLastLog && stars !== null) {
    sentences.push(
      t(history.isComplete ? 'log.deleteLastLog' : 'log.deletePossiblyLastLog'),
    );
    options.push({
      value: { keptStars: stars },
      label: t('log.deleteAndKeepStars', { count: stars }),
    });
  } else if (ratingChange && ratingChange.rating?.stars !== stars) {
    sentences.push(
      ratingChange.rating
        ? t('log.deleteRestoresRating', { count: ratingChange.rating.stars })
        : t('log.deleteRemovesRating'),
    );
  }
  return {
    layout: 'alert',
    title: t('log.deleteLogTitle'),
    message: sentences.join(' '),
    options,
  };
};

/** Returns a function that deletes a log after a confirmation that states the effect on the rating. */
export const useDeleteLog = (): ((log: Log) => Promise<void>) => {
  const { dispatch, getState } = useAppStore();
  const { showDialog } = useDialog();
  const showToast = useToast();

  return useCallback(
    async log => {
      const getHistory = (): AlbumHistory =>
        selectAlbumHistory(getState(), log.album.id);
      const choice = await showDialog(buildConfirmation(getHistory(), log));
      if (!choice) {
        return;
      }
      dispatch(writeQueued(buildDeleteLog(getHistory(), log)));
      if (choice.keptStars) {
        dispatch(
          writeQueued(buildSetRating(log.album, null, choice.keptStars)),
        );
      }
      showToast(t('log.logDeleted'));
    },
    [dispatch, getState, showDialog, showToast],
  );
};
