import { STAR_VALUES } from '@fullspin/contract/stars';
import { type ReactElement, useMemo, useState } from 'react';
import { type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADII, SIZES, SPACING } from '../constants/theme';
import { useStableCallback } from '../hooks/useStableCallback';
import { useTranslation } from '../hooks/useTranslation';
import StarInputCell from './StarInputCell';

const MAX_STARS = STAR_VALUES.length;
const DRAG_THRESHOLD = 10;
const MAX_TAP_DURATION_MS = 5000;
/** The change in stars, by screen-reader action or by key. */
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

const clampStars = (stars: number): number =>
  Math.min(Math.max(stars, 0), MAX_STARS);

interface Props {
  value: number | null;
  onChange: (stars: number | null) => void;
  label: string;
  size?: number;
}

/** Five stars to tap or drag across. A tap on the current value, or a drag off the left end, clears it. */
const StarInput = ({
  value,
  onChange,
  label,
  size = 30,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [draggedStars, setDraggedStars] = useState<number>();
  const [pressedStars, setPressedStars] = useState<number>();
  const cellSize = Math.max(size + SPACING.row, SIZES.touchTarget);
  const currentStars = value ?? 0;

  const commitStars = useStableCallback((stars: number) => {
    if (stars !== currentStars) {
      onChange(stars || null);
    }
  });
  const toggleStars = useStableCallback((stars: number) =>
    commitStars(stars === value ? 0 : stars),
  );
  const applyStep = (name: string): void =>
    commitStars(clampStars(currentStars + (STEPS[name] ?? 0)));

  const gesture = useMemo(() => {
    const getStarsAt = (x: number): number =>
      clampStars(Math.ceil(x / cellSize));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onBegin(({ x }) => setPressedStars(getStarsAt(x)))
      .onStart(({ x }) => toggleStars(getStarsAt(x)))
      .onFinalize(() => setPressedStars(undefined));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setDraggedStars(getStarsAt(x)))
      .onEnd(({ x }, isCompleted) => isCompleted && commitStars(getStarsAt(x)))
      .onFinalize(() => setDraggedStars(undefined));
    return Gesture.Race(drag, tap);
  }, [cellSize, commitStars, toggleStars]);

  // Spread, because React Native's TypeScript types omit this View prop.
  const keyboardProps = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) =>
      applyStep(event.nativeEvent.key),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_STARS}
        aria-valuenow={currentStars}
        aria-valuetext={
          value === null
            ? t('common.noStars')
            : t('common.stars', { count: value })
        }
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event => applyStep(event.nativeEvent.actionName)}
        {...keyboardProps}
        style={[styles.row, { width: cellSize * MAX_STARS, height: cellSize }]}
      >
        {STAR_VALUES.map(stars => (
          <StarInputCell
            key={stars}
            stars={stars}
            size={size}
            isFilled={stars <= (draggedStars ?? currentStars)}
            isPressed={stars === pressedStars}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

export default StarInput;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADII.md },
});
