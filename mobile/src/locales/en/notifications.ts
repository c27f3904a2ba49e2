export default {
  open: 'Open',
  intro: 'Choose what Fullspin tells you about.',
  messageToggle: 'Messages',
  followerToggle: 'New followers',
  followRequestToggle: 'Follow requests',
  likeToggle: 'Likes on your reviews',
  message: '{{handle}} sent you a message',
  follower: '{{handle}} started following you',
  followRequest: '{{handle}} asked to follow you',
  like: '{{handle}} liked your review',
};
