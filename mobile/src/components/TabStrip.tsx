import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAB_LIST_ROLE, TAB_ROLE } from '../constants/roles';
import { CHROME_MAX_FONT_SCALE, COLORS, SIZES } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props<Value> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const TabStrip = <Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement => (
  <View {...TAB_LIST_ROLE} style={styles.strip}>
    {tabs.map(tab => {
      const isSelected = tab.value === value;
      return (
        <Touchable
          key={tab.value}
          {...TAB_ROLE}
          aria-selected={isSelected}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, isSelected && styles.selected]}
        >
          <AppText
            color={isSelected ? 'text' : 'secondary'}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            isBold
            isCentered
          >
            {tab.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

export default TabStrip;

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: COLORS.control,
  },
  selected: { borderBottomColor: COLORS.text },
});
