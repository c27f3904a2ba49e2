import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../AppText';

interface Props {
  title: string;
  children: ReactNode;
}

const ImportCard = ({ title, children }: Props): ReactElement => (
  <View style={styles.card}>
    <AppText role="heading" variant="row" isBold>
      {title}
    </AppText>
    {children}
  </View>
);

export default ImportCard;

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
});
