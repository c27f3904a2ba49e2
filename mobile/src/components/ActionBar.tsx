import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import ErrorText from './ErrorText';

interface Props {
  errorMessage: string | undefined;
  /** Buttons. */
  children: ReactNode;
}

/** A row of buttons at the bottom of a screen, under the last action's error. */
const ActionBar = ({ errorMessage, children }: Props): ReactElement => {
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ErrorText message={errorMessage} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};

export default ActionBar;

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.row,
    borderTopWidth: 1,
    borderTopColor: COLORS.control,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
