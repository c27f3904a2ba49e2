import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, SPACING } from '../constants/theme';
import ProportionBar from './ProportionBar';

interface Props {
  label: string;
  value: number;
  maxValue: number;
  color?: ColorName;
}

const ProgressBar = ({
  label,
  value,
  maxValue,
  color,
}: Props): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={maxValue}
    aria-valuenow={value}
  >
    <ProportionBar
      fraction={value / maxValue}
      height={SPACING.sm}
      color={color}
    />
  </View>
);

export default ProgressBar;
