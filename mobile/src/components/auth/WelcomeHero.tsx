import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS, SPACING } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';

const RECORD_SIZE = 112;
const COMPACT_RECORD_SIZE = 72;
const GROOVE_RADII = [42, 35, 28];

interface Props {
  subtitle: string;
}

const WelcomeHero = ({ subtitle }: Props): ReactElement => {
  const { t } = useTranslation();
  const recordSize = useIsCompact() ? COMPACT_RECORD_SIZE : RECORD_SIZE;
  return (
    <View style={styles.hero}>
      <Svg width={recordSize} height={recordSize} viewBox="-50 -50 100 100">
        <Circle r={49} fill={COLORS.well} stroke={COLORS.outline} />
        {GROOVE_RADII.map(radius => (
          <Circle key={radius} r={radius} fill="none" stroke={COLORS.control} />
        ))}
        <Path
          d="M0 -42a42 42 0 0 1 42 42"
          fill="none"
          stroke={COLORS.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle r={18} fill={COLORS.accent} />
        <Circle r={2.5} fill={COLORS.page} />
      </Svg>
      <AppText role="heading" variant="wordmark" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
      <AppText color="secondary" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
};

export default WelcomeHero;

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
