import type { Log } from '@fullspin/contract/logs';
import { applyLogStarsRemoval } from '@fullspin/contract/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlbumHistory } from '../../redux/albumHistory';
import AppText from '../AppText';

interface Props {
  history: AlbumHistory;
  editedLog: Log | undefined;
  stars: number | null;
}

const getStarsAfterSave = ({
  history: { rating, logs },
  editedLog,
  stars,
}: Props): number | undefined => {
  if (stars !== null && stars !== editedLog?.stars) {
    return stars;
  }
  if (stars === null && editedLog) {
    const otherLogs = logs.filter(({ id }) => id !== editedLog.id);
    return applyLogStarsRemoval(rating, editedLog.id, otherLogs)?.stars;
  }
  return rating?.stars;
};

/** The line under the sheet's stars. It says so if saving will change an existing rating. */
const RatingHint = (props: Props): ReactElement => {
  const { t } = useTranslation();
  const oldStars = props.history.rating?.stars;
  const newStars = getStarsAfterSave(props);

  const getMessage = (): string => {
    if (oldStars === undefined) {
      return t(props.stars === null ? 'log.starsHint' : 'log.clearStarsHint');
    }
    if (newStars === undefined) {
      return t('log.savingRemovesRating');
    }
    return newStars === oldStars
      ? t('log.ratingStays', { count: oldStars })
      : t('log.savingChangesRating', { oldStars, newStars });
  };

  return (
    <AppText aria-live="polite" variant="label" color="secondary" isCentered>
      {getMessage()}
    </AppText>
  );
};

export default RatingHint;
