import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { COLORS, SPACING } from '../../constants/theme';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';

const DRAG_THRESHOLD = 10;
/** A swipe that would come to rest beyond this distance removes the row. */
const REMOVAL_DISTANCE = 88;
const MAX_DISTANCE = 140;
const FLING_SECONDS = 0.05;
const RETURN_ANIMATION = { duration: 150 };

interface Props {
  onRemove: () => void;
  children: (isSwiping: boolean) => ReactNode;
}

/** A row that a swipe to the left removes. Gesture Handler's `Swipeable` takes longer to mount than the row itself. */
const SwipeToRemove = ({ onRemove, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const removeRow = useStableCallback(onRemove);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-DRAG_THRESHOLD)
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => {
          offset.value = clamp(translationX, -MAX_DISTANCE, 0);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const restingOffset = translationX + velocityX * FLING_SECONDS;
          if (isCompleted && restingOffset < -REMOVAL_DISTANCE) {
            scheduleOnRN(removeRow);
          }
          // A removed row returns too, because the list reuses it for another item.
          offset.value = withTiming(0, RETURN_ANIMATION, isFinished => {
            if (isFinished) {
              scheduleOnRN(setIsSwiping, false);
            }
          });
        }),
    [offset, removeRow],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={offsetStyle}>
        {children(isSwiping)}
        {isSwiping && (
          <View aria-hidden style={styles.removal}>
            <AppText variant="secondary" isBold>
              {t('common.remove')}
            </AppText>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
};

export default SwipeToRemove;

const styles = StyleSheet.create({
  removal: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: MAX_DISTANCE,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    backgroundColor: COLORS.dangerSurface,
  },
});
