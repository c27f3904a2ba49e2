import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Touchable from '../components/Touchable';
import { TAB_ROLE } from '../constants/roles';
import { COLORS, RADII, SIZES } from '../constants/theme';
import { useTranslation } from '../hooks/useTranslation';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Feed: House,
  Search,
  Diary: NotebookText,
  ListenLater: Bookmark,
  Profile: CircleUserRound,
};

interface Props {
  navigation: BottomTabBarProps['navigation'];
  routeKey: string;
  name: keyof TabParamList;
  isSelected: boolean;
}

const TabButton = ({
  navigation,
  routeKey,
  name,
  isSelected,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const Icon = TAB_ICONS[name];

  const selectTab = (): void => {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!isSelected) {
      navigation.navigate(name);
    }
  };

  return (
    <Touchable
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
};

export default memo(TabButton);

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: COLORS.selected },
});
