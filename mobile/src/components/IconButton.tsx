import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, COLORS, SIZES } from '../constants/theme';
import Touchable from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

const IconButton = ({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  size = SIZES.icon,
  isFilled,
  isDisabled,
}: Props): ReactElement => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.target}
  >
    <Icon
      color={COLORS[color]}
      fill={isFilled ? COLORS[color] : 'none'}
      size={size}
    />
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
