import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '../types/navigation';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['fullspin://'],
  config: {
    // Back from a linked screen leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Feed: 'feed',
          Search: 'search',
          Diary: 'diary',
          ListenLater: 'listen-later',
          Profile: 'profile',
        },
      },
      Album: 'albums/:albumId',
      Artist: 'artists/:artistId',
      User: 'users/:userId',
      Follows: 'users/:userId/:direction(followers|following)',
      TierList: 'tier-lists/:tierListId',
      Ranking: 'rankings/:rankingId',
      PrivacyPromise: 'promise',
      Language: 'settings/language',
      AlbumListens: 'albums/:albumId/listens',
      LogPicker: 'log',
      ListenLaterPicker: 'listen-later/add',
      AddAlbum: 'add-album',
      EditProfile: 'settings/profile',
      FollowRequests: 'follow-requests',
      BlockedUsers: 'settings/blocked',
      Compare: 'compare/:userId',
      ComparePicker: 'albums/:albumId/compare',
      TierListEditor: 'artists/:artistId/tier-list',
      RankingEditor: 'ranking-editor',
      Conversations: 'messages',
      Chat: 'messages/:threadId',
      Settings: 'settings',
      FavouriteGenres: 'settings/genres',
      Password: 'settings/password',
      NotificationSettings: 'settings/notifications',
      HistoryImport: 'settings/import',
      DeleteAccount: 'settings/delete-account',
      Report: 'report/:targetType(review|message|profile|list)/:targetId',
      Moderation: 'moderation',
    },
  },
};
