import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHROME_MAX_FONT_SCALE,
  COLORS,
  RADII,
  SPACING,
} from '../../constants/theme';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';

const MAX_SHOWN_COUNT = 99;

interface Props {
  count: number;
}

const UnreadBadge = ({ count }: Props): ReactElement | null => {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('chat.unread', { unread: count })}
      style={styles.badge}
    >
      <AppText
        variant="time"
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        isBold
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
};

export default UnreadBadge;

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
});
