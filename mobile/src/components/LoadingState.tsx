import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';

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
