import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

export interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  onPress: () => void;
  /** Controls at the end of the row. They are siblings of the pressable area, so screen readers reach them. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

const ListRow = ({
  leading,
  title,
  subtitle,
  onPress,
  trailing,
  children,
}: ListRowProps): ReactElement => (
  <View style={styles.row}>
    <Touchable onPress={() => onPress()} style={styles.main}>
      {leading}
      <View style={styles.text}>
        <AppText numberOfLines={2} isBold>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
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
