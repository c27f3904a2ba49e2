import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '../constants/theme';
import { STAR_PATH } from '../utils/artwork';

export const STAR_BOX_SIZE = 24;

interface Props {
  isFilled: boolean;
  /** The horizontal position in the parent SVG, in star widths. */
  index?: number;
}

const StarShape = ({ isFilled, index = 0 }: Props): ReactElement => (
  <Path
    d={STAR_PATH}
    transform={`translate(${index * STAR_BOX_SIZE} 0)`}
    fill={isFilled ? COLORS.star : 'none'}
    stroke={isFilled ? COLORS.star : COLORS.starOutline}
    strokeWidth={1.6}
    strokeLinejoin="round"
  />
);

export default StarShape;
