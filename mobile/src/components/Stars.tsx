import { STAR_VALUES } from '@fullspin/contract/stars';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import StarShape, { STAR_BOX_SIZE } from './StarShape';

interface Props {
  value: number;
  size?: number;
}

/** A read-only row of five stars, drawn as one SVG to keep list rows cheap. */
const Stars = ({ value, size = 15 }: Props): ReactElement => {
  const { t } = useTranslation();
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
        {STAR_VALUES.map((stars, index) => (
          <StarShape key={stars} index={index} isFilled={stars <= value} />
        ))}
      </Svg>
    </View>
  );
};

export default memo(Stars);
