export default {
  title: 'Discover',
  genreReason: 'Because you like {{genre}}',
  friendReason_one: 'Rated highly by a friend',
  friendReason_other: 'Rated highly by {{count, number}} friends',
  dismissAlbum: 'Dismiss {{title}}',
  emptyTitle: 'Nothing new in your genres',
  emptyMessage: 'Add another favourite genre to get more recommendations.',
  changeGenres: 'Change genres',
  guestTitle: 'Find your next album',
  guestMessage:
    'Search for any album, or sign in for recommendations in the genres you like.',
};
