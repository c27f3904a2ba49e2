import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAB_LIST_ROLE } from '../constants/roles';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import { useTabPreload } from '../hooks/useTabPreload';
import type { TabParamList } from '../types/navigation';
import TabButton from './TabButton';

const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  useTabPreload(navigation);
  return (
    <View
      {...TAB_LIST_ROLE}
      style={[styles.bar, { bottom: insets.bottom + SPACING.md }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          navigation={navigation}
          routeKey={key}
          name={name as keyof TabParamList}
          isSelected={index === state.index}
        />
      ))}
    </View>
  );
};

export default TabBar;

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.page,
  },
});
