export default {
  draft: 'Draft',
  hidden: 'Hidden by a moderator. Only you can see it.',
  albumCount_one: '{{count, number}} album',
  albumCount_other: '{{count, number}} albums',
};
