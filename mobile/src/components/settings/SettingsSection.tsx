import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import SettingsRow, { type SettingsRowProps } from './SettingsRow';

interface Props {
  title?: string;
  rows: SettingsRowProps[];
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
      <SettingsRow key={row.label} {...row} />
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
