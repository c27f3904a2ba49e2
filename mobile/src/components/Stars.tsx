import { STAR_VALUES } from '@fullspin/contract/stars';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useTranslation } from '../hooks/useTranslation';
import { STAR_BOX_SIZE } from '../utils/artwork';
import StarShape from './StarShape';

const STAR_INDICES = STAR_VALUES.map((_stars, index) => index);

interface Props {
  value: number;
  size?: number;
}

/** A read-only row of five stars, drawn as one SVG to keep list rows cheap. */
const Stars = ({ value, size = 15 }: Props): ReactElement => {
  const { t } = useTranslation();
  const filledIndices = STAR_INDICES.slice(0, value);
  const emptyIndices = STAR_INDICES.slice(value);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count: value })}
    >
      <Svg
        width={size * STAR_VALUES.length}
        height={size}
        viewBox={`0 0 ${STAR_BOX_SIZE * STAR_VALUES.length} ${STAR_BOX_SIZE}`}
      >
        {filledIndices.length > 0 && (
          <StarShape indices={filledIndices} isFilled />
        )}
        {emptyIndices.length > 0 && (
          <StarShape indices={emptyIndices} isFilled={false} />
        )}
      </Svg>
    </View>
  );
};

export default memo(Stars);
