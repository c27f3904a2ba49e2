import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useDiaryPrefetch } from '../hooks/useDiaryPrefetch';
import { useListenLaterSync } from '../hooks/useListenLaterSync';
import { useNotificationBanner } from '../hooks/useNotificationBanner';
import { usePushRegistration } from '../hooks/usePushRegistration';
import DiaryScreen from '../screens/DiaryScreen';
import FeedScreen from '../screens/FeedScreen';
import ListenLaterScreen from '../screens/ListenLaterScreen';
import OwnProfileScreen from '../screens/OwnProfileScreen';
import SearchScreen from '../screens/SearchScreen';
import type { TabParamList } from '../types/navigation';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

const MainTabs = (): ReactElement => {
  useListenLaterSync();
  useDiaryPrefetch();
  useNotificationBanner();
  usePushRegistration();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="ListenLater" component={ListenLaterScreen} />
      <Tabs.Screen name="Profile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
};

export default MainTabs;
