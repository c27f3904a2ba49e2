import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

export interface ListRowProps {
  leading: ReactNode;
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  onPress: () => void;
  /** Information at the end of the pressable area. */
  status?: ReactNode;
  /** Controls at the end of the row. They are siblings of the pressable area, so screen readers reach them. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

const ListRow = ({
  leading,
  title,
  titleLineCount = 2,
  subtitle,
  onPress,
  status,
  trailing,
  children,
}: ListRowProps): ReactElement => (
  <View style={styles.row}>
    <Touchable onPress={() => onPress()} style={styles.main}>
      {leading}
      <View style={styles.text}>
        <AppText numberOfLines={titleLineCount} isBold>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {status}
    </Touchable>
    {trailing}
  </View>
);

export default ListRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.lg,
    backgroundColor: COLORS.page,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.row,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
