import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../components/Touchable';
import { TAB_LIST_ROLE, TAB_ROLE } from '../constants/roles';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Feed: House,
  Search,
  Diary: NotebookText,
  ListenLater: Bookmark,
  Profile: CircleUserRound,
};

const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View
      {...TAB_LIST_ROLE}
      style={[styles.bar, { bottom: insets.bottom + SPACING.md }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const Icon = TAB_ICONS[name];
        const isSelected = index === state.index;

        const selectTab = (): void => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(name);
          }
        };

        return (
          <Touchable
            key={route.key}
            {...TAB_ROLE}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={selectTab}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon
              color={isSelected ? COLORS.page : COLORS.secondary}
              size={SIZES.icon}
            />
          </Touchable>
        );
      })}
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
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: COLORS.selected },
});
