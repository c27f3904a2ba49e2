// A view opens at `path`, followed by `taps`: pairs of a role and an accessible name.
// It has loaded once `readyText` is visible. `route` is its name in the navigator.

const getAlbumPath = ({ album }) => `/albums/${album.id}`;
const getTierListPath = ({ tierList }) => `/tier-lists/${tierList.id}`;
const getRankingPath = ({ ranking }) => `/rankings/${ranking.id}`;

const OPEN_MENU = ['button', 'More options'];
const OPEN_EDITOR = [OPEN_MENU, ['button', 'Edit']];
const OPEN_LOG_SHEET = ['button', 'Log'];

export const VIEW_GROUPS = {
  album: [
    { route: 'Album', path: getAlbumPath, readyText: 'Tap to read' },
    {
      route: 'AlbumListens',
      path: scenario => `${getAlbumPath(scenario)}/listens`,
      readyText: 'Strings.',
    },
    {
      route: 'Artist',
      path: ({ album }) => `/artists/${album.artistId}`,
      readyText: 'Vespertine',
    },
    { route: 'LogPicker', path: '/log', readyText: 'Homogenic' },
    { route: 'AddAlbum', path: '/add-album', readyText: 'Year (optional)' },
    { route: 'Search', path: '/search', readyText: 'Marquee Moon' },
    {
      route: 'Story',
      path: getAlbumPath,
      taps: [['button', 'Share story']],
      readyText: 'Excerpt',
    },
    {
      route: 'Album',
      path: getAlbumPath,
      taps: [OPEN_LOG_SHEET],
      readyText: 'Spoiler-free',
    },
    {
      route: 'Album',
      path: getAlbumPath,
      taps: [OPEN_LOG_SHEET, ['button', 'Pick a date']],
      readyText: /^28$/,
    },
  ],
  diary: [
    { route: 'Diary', path: '/diary', readyText: 'Homogenic' },
    {
      route: 'Diary',
      path: '/diary',
      taps: [['tab', 'Ratings']],
      readyText: 'Trust',
    },
    {
      route: 'Diary',
      path: '/diary',
      taps: [['tab', 'Stats']],
      readyText: 'Top artists',
    },
    { route: 'ListenLater', path: '/listen-later', readyText: 'Vespertine' },
    {
      route: 'ListenLaterNote',
      path: '/listen-later',
      taps: [
        ['button', 'Options for Vespertine'],
        ['button', 'Add a note'],
      ],
      readyText: 'Only you can see this.',
    },
    {
      route: 'ListenLaterPicker',
      path: '/listen-later/add',
      readyText: 'Add albums',
    },
    { route: 'HistoryImport', path: '/settings/import', readyText: 'Trust' },
    {
      route: 'MoveEntries',
      path: '/settings/import',
      taps: [['button', 'Match Trust']],
      readyText: 'Which album is',
    },
  ],
  social: [
    { route: 'Feed', path: '/feed', readyText: 'made a tier list' },
    { route: 'Profile', path: '/profile', readyText: 'Favourite albums' },
    {
      route: 'User',
      path: ({ friend }) => `/users/${friend.id}`,
      readyText: 'Unfollow',
    },
    {
      route: 'Follows',
      path: ({ member }) => `/users/${member.id}/following`,
      readyText: 'Unfollow',
    },
    { route: 'FollowRequests', path: '/follow-requests', readyText: 'Accept' },
    {
      route: 'Compare',
      path: ({ friend }) => `/compare/${friend.id}`,
      readyText: 'Not enough in common',
    },
    {
      route: 'ComparePicker',
      path: scenario => `${getAlbumPath(scenario)}/compare`,
      readyText: 'Test Member',
    },
    { route: 'Conversations', path: '/messages', readyText: 'Side two!' },
    {
      route: 'Chat',
      path: ({ thread }) => `/messages/${thread.id}`,
      readyText: 'Side one?',
    },
    {
      route: 'Report',
      path: ({ friend }) => `/report/profile/${friend.id}`,
      readyText: 'Send report',
    },
  ],
  list: [
    { route: 'TierList', path: getTierListPath, readyText: 'Test tier list' },
    {
      route: 'TierListEditor',
      path: getTierListPath,
      taps: OPEN_EDITOR,
      readyText: 'Vespertine',
    },
    {
      route: 'TierListEditor',
      path: getTierListPath,
      taps: [...OPEN_EDITOR, ['tab', 'Tiers']],
      readyText: 'Add tier',
    },
    { route: 'Ranking', path: getRankingPath, readyText: 'Test ranking' },
    {
      route: 'Ranking',
      path: getRankingPath,
      taps: [OPEN_MENU],
      readyText: 'Unpublish',
    },
    {
      route: 'Ranking',
      path: getRankingPath,
      taps: [OPEN_MENU, ['button', 'Delete']],
      readyText: "This can't be undone.",
    },
    {
      route: 'RankingEditor',
      path: getRankingPath,
      taps: OPEN_EDITOR,
      readyText: 'Hold and drag',
    },
  ],
  settings: [
    { route: 'Settings', path: '/settings', readyText: 'Private account' },
    {
      route: 'EditProfile',
      path: '/settings/profile',
      readyText: 'Pin an album',
    },
    { route: 'FavouriteGenres', path: '/settings/genres', readyText: 'Jazz' },
    {
      route: 'Password',
      path: '/settings/password',
      readyText: 'New password',
    },
    {
      route: 'NotificationSettings',
      path: '/settings/notifications',
      readyText: 'New followers',
    },
    { route: 'BlockedUsers', path: '/settings/blocked', readyText: 'Unblock' },
    { route: 'Language', path: '/settings/language', readyText: 'Español' },
    { route: 'PrivacyPromise', path: '/promise', readyText: 'What we store' },
    { route: 'Moderation', path: '/moderation', readyText: 'Hide content' },
    {
      route: 'DeleteAccount',
      path: '/settings/delete-account',
      readyText: 'Delete my account',
    },
    {
      route: 'Welcome',
      path: '/settings',
      taps: [
        ['button', 'Sign out'],
        ['button', 'Sign out'],
      ],
      readyText: 'Send me a code',
    },
  ],
};
