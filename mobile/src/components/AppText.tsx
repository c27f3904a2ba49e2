import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  COLORS,
  type TextVariant,
  TYPOGRAPHY,
} from '../constants/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

const AppText = ({
  variant = 'body',
  color = 'text',
  isBold,
  isCentered,
  style,
  ...props
}: Props): ReactElement => (
  <Text
    style={[
      variantStyles[variant],
      colorStyles[color],
      isBold && styles.bold,
      isCentered && styles.centered,
      style,
    ]}
    {...props}
  />
);

export default AppText;

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(COLORS).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});
