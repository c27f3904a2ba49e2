import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';

const LoadingState = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={COLORS.text}
      style={styles.indicator}
    />
  );
};

export default LoadingState;

const styles = StyleSheet.create({
  indicator: { padding: SPACING.xxl },
});
