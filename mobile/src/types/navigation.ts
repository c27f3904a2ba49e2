import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import type { TargetType } from '@fullspin/contract/reports';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StorySubject } from './story';
import type { SearchType } from '@fullspin/contract/catalogue';

export type TabParamList = {
  Feed: undefined;
  Search: { searchType: SearchType } | undefined;
  Diary: { showsRatings: true } | undefined;
  ListenLater: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Album: { albumId: string };
  AlbumListens: { albumId: string };
  Artist: { artistId: string };
  LogPicker: undefined;
  ListenLaterPicker: undefined;
  ListenLaterNote: { item: ListenLaterItem };
  AddAlbum: { query?: string; artistName?: string };

  User: { userId: string };
  EditProfile: undefined;
  Follows: { userId: string; direction: 'followers' | 'following' };
  FollowRequests: undefined;
  BlockedUsers: undefined;
  Compare: { userId: string };
  ComparePicker: { albumId: string };

  TierList: { tierListId: string };
  TierListEditor: { artistId: string; tierListId?: string };
  Ranking: { rankingId: string };
  RankingEditor: { rankingId?: string };
  Story: { subject: StorySubject };

  Conversations: undefined;
  Chat: { threadId: string };

  Settings: undefined;
  FavouriteGenres: undefined;
  Password: undefined;
  NotificationSettings: undefined;
  Language: undefined;
  PrivacyPromise: undefined;
  HistoryImport: undefined;
  MoveEntries: { albumId: string; artistName: string; title: string };
  DeleteAccount: undefined;
  Report: { targetType: TargetType; targetId: string };
  Moderation: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
