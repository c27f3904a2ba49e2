import type { Review } from '@fullspin/contract/reviews';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';
import Touchable from '../Touchable';
import SpoilerCover from './SpoilerCover';

const FOLDED_LINE_COUNT = 5;
/** A body of this length fills more than `FOLDED_LINE_COUNT` lines on any phone. */
const FOLD_MIN_LENGTH = 360;

interface Props {
  review: Review;
}

/** A review's text. It holds buttons, so it must not be placed inside a pressable. */
const ReviewText = ({ review }: Props): ReactElement => {
  const { t } = useTranslation();
  // Ids and not booleans, because a list recycles this component for other reviews.
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const { id, body } = review;

  const renderBody = (): ReactElement => {
    if (review.hasSpoilers && revealedId !== id) {
      return <SpoilerCover onReveal={() => setRevealedId(id)} />;
    }
    if (
      body.length < FOLD_MIN_LENGTH &&
      body.split('\n').length <= FOLDED_LINE_COUNT
    ) {
      return <AppText>{body}</AppText>;
    }
    const isExpanded = expandedId === id;
    return (
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpandedId(isExpanded ? null : id)}
        style={styles.stack}
      >
        <AppText numberOfLines={isExpanded ? undefined : FOLDED_LINE_COUNT}>
          {body}
        </AppText>
        <AppText variant="secondary" color="link" isBold>
          {t(isExpanded ? 'album.showLess' : 'album.readMore')}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={styles.stack}>
      {review.visibility === 'hidden' && (
        <AppText variant="label" color="danger">
          {t('album.reviewHidden')}
        </AppText>
      )}
      {renderBody()}
      {review.editedAt !== null && (
        <AppText variant="time" color="secondary">
          {t('album.reviewEdited')}
        </AppText>
      )}
    </View>
  );
};

export default ReviewText;

const styles = StyleSheet.create({
  stack: { gap: SPACING.xs },
});
