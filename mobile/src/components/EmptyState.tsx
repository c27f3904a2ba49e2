import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

const EmptyState = ({
  icon: Icon,
  title,
  message,
  children,
}: Props): ReactElement => (
  <View style={styles.container}>
    <View style={styles.iconRing}>
      <Icon color={COLORS.text} size={28} />
    </View>
    <AppText variant="title" isCentered>
      {title}
    </AppText>
    {message !== undefined && (
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    )}
    {Boolean(children) && <View style={styles.actions}>{children}</View>}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  iconRing: {
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  actions: {
    alignSelf: 'center',
    minWidth: 240,
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
