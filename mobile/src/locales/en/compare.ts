export default {
  title: 'Compare',
  pickerTitle: 'Choose a friend',
  peopleYouFollow: 'People you follow',
  you: 'You',
  percentage: '{{value}}%',
  agreement_one: 'Agreement over {{count, number}} album',
  agreement_other: 'Agreement over {{count, number}} albums',
  notEnough: 'Not enough in common',
  notEnoughMessage:
    'You get a score once you have both rated {{limit}} of the same albums.',
  pair: 'You and {{handle}}',
  notRated: 'Not rated',
  noFriendsTitle: 'Nobody to compare with yet',
  noFriendsMessage: 'Follow people to see how their stars line up with yours.',
};
