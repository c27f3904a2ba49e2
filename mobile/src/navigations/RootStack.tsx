import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useAppStore';
import { useDevice } from '../hooks/useDevice';
import { selectIsMember, selectSessionStatus } from '../redux/session';
import AddAlbumScreen from '../screens/AddAlbumScreen';
import AlbumScreen from '../screens/AlbumScreen';
import AlbumListensScreen from '../screens/AlbumListensScreen';
import ArtistScreen from '../screens/ArtistScreen';
import BlockedUsersScreen from '../screens/BlockedUsersScreen';
import ChatScreen from '../screens/ChatScreen';
import CompareScreen from '../screens/CompareScreen';
import ComparePickerScreen from '../screens/ComparePickerScreen';
import ConversationsScreen from '../screens/ConversationsScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import EditProfileScreen from '../screens/EditProfileScreen';
import FavouriteGenresScreen from '../screens/FavouriteGenresScreen';
import FollowRequestsScreen from '../screens/FollowRequestsScreen';
import FollowsScreen from '../screens/FollowsScreen';
import HistoryImportScreen from '../screens/HistoryImportScreen';
import LanguageScreen from '../screens/LanguageScreen';
import ListenLaterNoteScreen from '../screens/ListenLaterNoteScreen';
import ListenLaterPickerScreen from '../screens/ListenLaterPickerScreen';
import LogPickerScreen from '../screens/LogPickerScreen';
import ModerationScreen from '../screens/ModerationScreen';
import MoveEntriesScreen from '../screens/MoveEntriesScreen';
import NotificationSettingsScreen from '../screens/NotificationSettingsScreen';
import PasswordScreen from '../screens/PasswordScreen';
import PrivacyPromiseScreen from '../screens/PrivacyPromiseScreen';
import RankingScreen from '../screens/RankingScreen';
import RankingEditorScreen from '../screens/RankingEditorScreen';
import ReportScreen from '../screens/ReportScreen';
import SettingsScreen from '../screens/SettingsScreen';
import StoryScreen from '../screens/StoryScreen';
import TierListScreen from '../screens/TierListScreen';
import TierListEditorScreen from '../screens/TierListEditorScreen';
import UserScreen from '../screens/UserScreen';
import type { RootStackParamList } from '../types/navigation';
import MainTabs from './MainTabs';
import SignInFlow from './SignInFlow';

const Stack = createNativeStackNavigator<RootStackParamList>();

const RootStack = (): ReactElement => {
  const { stackScreenOptions } = useDevice();
  const isMember = useAppSelector(selectIsMember);
  const isGuest = useAppSelector(selectSessionStatus) === 'guest';

  return (
    <Stack.Navigator
      initialRouteName={isMember || isGuest ? 'Tabs' : 'Welcome'}
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back by default, which competes with a drag across the stars.
        fullScreenGestureEnabled: false,
        ...stackScreenOptions,
      }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Album" component={AlbumScreen} />
      <Stack.Screen name="Artist" component={ArtistScreen} />
      <Stack.Screen name="User" component={UserScreen} />
      <Stack.Screen name="Follows" component={FollowsScreen} />
      <Stack.Screen name="TierList" component={TierListScreen} />
      <Stack.Screen name="Ranking" component={RankingScreen} />
      <Stack.Screen name="PrivacyPromise" component={PrivacyPromiseScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      {isMember ? (
        <>
          <Stack.Screen name="AlbumListens" component={AlbumListensScreen} />
          <Stack.Screen name="LogPicker" component={LogPickerScreen} />
          <Stack.Screen
            name="ListenLaterPicker"
            component={ListenLaterPickerScreen}
          />
          <Stack.Screen
            name="ListenLaterNote"
            component={ListenLaterNoteScreen}
          />
          <Stack.Screen name="AddAlbum" component={AddAlbumScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen
            name="FollowRequests"
            component={FollowRequestsScreen}
          />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
          <Stack.Screen
            name="TierListEditor"
            component={TierListEditorScreen}
          />
          <Stack.Screen name="RankingEditor" component={RankingEditorScreen} />
          <Stack.Screen name="Story" component={StoryScreen} />
          <Stack.Screen name="Conversations" component={ConversationsScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="FavouriteGenres"
            component={FavouriteGenresScreen}
          />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen
            name="NotificationSettings"
            component={NotificationSettingsScreen}
          />
          <Stack.Screen name="HistoryImport" component={HistoryImportScreen} />
          <Stack.Screen name="MoveEntries" component={MoveEntriesScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Moderation" component={ModerationScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={SignInFlow} />
      )}
    </Stack.Navigator>
  );
};

export default RootStack;
