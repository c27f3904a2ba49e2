import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SIZES, SPACING } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';

/** Room for a field's error and the button under it, above the keyboard. */
const KEYBOARD_OFFSET = SIZES.largeControl * 2;

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Padded, scrolling screen content that keeps the focused field above the keyboard. */
const ScrollContent = ({ style, children }: Props): ReactElement => {
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
};

export default ScrollContent;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
