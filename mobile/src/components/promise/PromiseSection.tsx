import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from '../AppText';

interface Props {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
}

const PromiseSection = ({
  icon: Icon,
  title,
  paragraphs,
}: Props): ReactElement => (
  // The screen has no controls, so a keyboard scrolls it by focusing the sections.
  <View tabIndex={0} style={styles.section}>
    <View style={styles.header}>
      <Icon color={COLORS.text} size={SIZES.icon} />
      <AppText role="heading" variant="row" isBold style={styles.title}>
        {title}
      </AppText>
    </View>
    {paragraphs.map(paragraph => (
      <AppText key={paragraph} color="secondary">
        {paragraph}
      </AppText>
    ))}
  </View>
);

export default PromiseSection;

const styles = StyleSheet.create({
  section: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.xl,
    backgroundColor: COLORS.well,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
