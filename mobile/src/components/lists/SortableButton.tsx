import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Sortable from 'react-native-sortables';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface Props {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button inside a draggable item, where a `Pressable` would compete with the drag gesture. */
const SortableButton = ({
  label,
  onPress,
  style,
  children,
}: Props): ReactElement => {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Sortable.Touchable
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onPress()}
      onTap={() => onPress()}
      onTouchStart={() => setIsPressed(true)}
      onTouchEnd={event => {
        // The tap has been handled, and must not also reach what it opened.
        if (event.cancelable) {
          event.preventDefault();
        }
        setIsPressed(false);
      }}
      onTouchCancel={() => setIsPressed(false)}
      style={[style, isPressed && styles.pressed]}
    >
      {children}
    </Sortable.Touchable>
  );
};

export default SortableButton;

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
