import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../constants/theme';
import AppText from './AppText';

interface Props {
  title: string;
  right?: ReactNode;
}

const SectionTitle = ({ title, right }: Props): ReactElement => (
  <View style={styles.row}>
    <AppText role="heading" isBold style={styles.title}>
      {title}
    </AppText>
    {right}
  </View>
);

export default SectionTitle;

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
});
