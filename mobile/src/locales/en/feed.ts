export default {
  log: 'logged',
  relisten: 'relistened to',
  review: 'reviewed',
  tierlist: 'made a tier list',
  ranking: 'made a ranking',
  postOptions: 'More options for this post by {{handle}}',
  report: 'Report',
  shareAlbum: 'Share a story of {{title}}',
  commonFriends: 'Common friends',
  commonFriendCount_one: '{{count, number}} friend in common',
  commonFriendCount_other: '{{count, number}} friends in common',
  emptyTitle: 'Your feed is empty',
  emptyMessage:
    'Follow a few people to see the albums they log, review and rank.',
  suggestions: 'Suggested for you',
  sharedGenres: 'Also likes {{genres}}',
  findPeople: 'Find people',
  guestTitle: 'See what your friends are playing',
  guestMessage:
    'Sign in to follow people and read their logs, reviews and lists.',
};
