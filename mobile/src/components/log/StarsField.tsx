import type { Log } from '@fullspin/contract/logs';
import { applyLogStarsRemoval } from '@fullspin/contract/ratings';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import type { AlbumHistory } from '../../redux/albumHistory';
import type { Draft } from '../../redux/drafts';
import AppText from '../AppText';
import StarInput from '../StarInput';

const STAR_SIZE = 48;

interface Props {
  history: AlbumHistory;
  editedLog: Log | undefined;
  stars: number | null;
  onChange: (changes: Draft) => void;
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

/** The stars, over a line that says whether saving will change an existing rating. */
const StarsField = (props: Props): ReactElement => {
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
    <View style={styles.field}>
      <StarInput
        label={t('log.stars')}
        size={STAR_SIZE}
        value={props.stars}
        onChange={stars => props.onChange({ stars })}
      />
      <AppText
        accessibilityLiveRegion="polite"
        variant="label"
        color="secondary"
        isCentered
      >
        {getMessage()}
      </AppText>
    </View>
  );
};

export default memo(StarsField);

const styles = StyleSheet.create({
  field: { alignItems: 'center', paddingVertical: SPACING.row },
});
