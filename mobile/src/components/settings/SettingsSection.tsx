import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import OptionRow, { type OptionRowProps } from '../OptionRow';

interface Props {
  title?: string;
  /** `opensScreen` defaults to true. */
  rows: OptionRowProps[];
  /** Rendered above the rows. */
  children?: ReactNode;
}

const SettingsSection = ({ title, rows, children }: Props): ReactElement => (
  <View style={styles.section}>
    {title !== undefined && (
      <AppText role="heading" variant="label" color="secondary" isBold>
        {title}
      </AppText>
    )}
    {children}
    {rows.map(row => (
      <OptionRow key={row.label} opensScreen {...row} />
    ))}
  </View>
);

export default SettingsSection;

const styles = StyleSheet.create({
  section: {
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.control,
  },
});
