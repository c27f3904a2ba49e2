export default {
  Feed: 'Feed',
  Search: 'Search',
  Diary: 'Diary',
  ListenLater: 'Listen Later',
  Profile: 'Profile',
};
