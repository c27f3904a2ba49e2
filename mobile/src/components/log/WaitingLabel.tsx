import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';

const WaitingLabel = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <CloudOff color={COLORS.secondary} size={14} />
      <AppText variant="time" color="secondary">
        {t('log.waitingToSync')}
      </AppText>
    </View>
  );
};

export default WaitingLabel;

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
