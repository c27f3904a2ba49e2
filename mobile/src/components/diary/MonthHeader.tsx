import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import AppText from '../AppText';

interface Props {
  /** `YYYY-MM` */
  month: string;
  listenCount: number | undefined;
  /** The list draws its pinned header as a second copy, which screen readers skip. */
  isStickyCopy: boolean;
}

const MonthHeader = ({
  month,
  listenCount,
  isStickyCopy,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const name = formatMonthAndYear(`${month}-01`);
  return (
    <View
      accessible
      role="heading"
      aria-hidden={isStickyCopy}
      style={styles.header}
    >
      <AppText variant="label" isBold style={styles.month}>
        {name.charAt(0).toUpperCase() + name.slice(1)}
      </AppText>
      {listenCount !== undefined && (
        <AppText variant="label" color="secondary">
          {t('diary.listenCount', { count: listenCount })}
        </AppText>
      )}
    </View>
  );
};

export default MonthHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.well,
  },
  month: { flex: 1 },
});
