import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { STAR_BOX_SIZE } from '../utils/artwork';
import StarShape from './StarShape';

interface Props {
  stars: number;
  size: number;
  isFilled: boolean;
  isPressed: boolean;
}

const StarInputCell = ({
  stars,
  size,
  isFilled,
  isPressed,
}: Props): ReactElement => (
  <View
    testID={`star-${stars}`}
    style={[styles.cell, isPressed && styles.pressed]}
  >
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${STAR_BOX_SIZE} ${STAR_BOX_SIZE}`}
    >
      <StarShape isFilled={isFilled} />
    </Svg>
  </View>
);

export default memo(StarInputCell);

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { transform: [{ scale: 1.15 }] },
});
