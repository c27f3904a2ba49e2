import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '../constants/theme';
import { getStarPath } from '../utils/artwork';

interface Props {
  isFilled: boolean;
  /** The horizontal position of each star in the parent SVG, in star widths. */
  indices?: number[];
}

/** One or more stars in a single path, because each SVG element is a native view. */
const StarShape = ({ isFilled, indices = [0] }: Props): ReactElement => (
  <Path
    d={indices.map(getStarPath).join('')}
    fill={isFilled ? COLORS.star : 'none'}
    stroke={isFilled ? COLORS.star : COLORS.starOutline}
    strokeWidth={1.6}
    strokeLinejoin="round"
  />
);

export default StarShape;
