export default {
  progress: 'Rated {{ratedCount, number}} of {{albumCount, number}}',
  progressLabel: 'Albums rated',
  average: 'Your average {{average}}',
  createTierList: 'Create a tier list',
  albums: 'Albums',
  openAlbum: 'Open {{title}}',
  notRated: 'Not rated',
  rateHint: 'Shows the stars to rate this album',
  ratingOf: 'Your rating of {{title}}',
  emptyTitle: 'No albums yet',
  emptyMessage: 'The catalogue has no albums by this artist. You can add one.',
  addAlbum: 'Add an album',
};
