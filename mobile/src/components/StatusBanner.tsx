import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHROME_MAX_FONT_SCALE,
  COLORS,
  SIZES,
  SPACING,
} from '../constants/theme';
import { useAppSelector } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';
import { selectConnectionStatus } from '../redux/connection';
import { selectIsStorageWritable } from '../redux/persistence/storageHealth';
import { selectIsSuspended } from '../redux/session';
import type { RootState } from '../redux/types';
import AppText from './AppText';

type BannerType = 'storage' | 'offline' | 'slow' | 'suspended';

const BANNER_ICONS: Record<BannerType, LucideIcon> = {
  storage: TriangleAlert,
  offline: CloudOff,
  slow: Hourglass,
  suspended: Lock,
};

const selectBannerType = (state: RootState): BannerType | null => {
  const connectionStatus = selectConnectionStatus(state);
  if (!selectIsStorageWritable(state)) {
    return 'storage';
  }
  if (connectionStatus !== 'online') {
    return connectionStatus;
  }
  return selectIsSuspended(state) ? 'suspended' : null;
};

const StatusBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const bannerType = useAppSelector(selectBannerType);
  const isFocused = useIsFocused();
  if (!bannerType || !isFocused) {
    return null;
  }

  const Icon = BANNER_ICONS[bannerType];
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon color={COLORS.text} size={SIZES.smallIcon} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={styles.text}
      >
        {t(`common.${bannerType}Banner`)}
      </AppText>
    </View>
  );
};

export default StatusBanner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.control,
  },
  text: { flexShrink: 1 },
});
