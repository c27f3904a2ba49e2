const UNBLOCKED_MEMBERS = [
  'stranger',
  'requester',
  'follower',
  'moderator',
  'owner',
];
const UNBLOCKED_VIEWERS = ['guest', ...UNBLOCKED_MEMBERS];

// An audience names the viewers who see something, by the owner's kind of account.
// Going public accepts the waiting request, so `requester` follows a public owner.
const createAudience = (ofPrivateOwner, ofPublicOwner = ofPrivateOwner) => ({
  private: ofPrivateOwner,
  public: ofPublicOwner,
  deleting: [],
});
const IDENTITY = createAudience(UNBLOCKED_VIEWERS);
const CONTENT = createAudience(['follower', 'owner'], UNBLOCKED_VIEWERS);
const MEMBER_CONTENT = createAudience(['follower', 'owner'], UNBLOCKED_MEMBERS);
const FOLLOWERS = createAudience(['follower'], ['requester', 'follower']);
const NON_FOLLOWERS = createAudience(['stranger', 'moderator']);
const OWNER = createAudience(['owner']);
const THREAD_MEMBERS = createAudience(['follower', 'owner']);
const MODERATOR = createAudience(['moderator']);
const NOBODY = createAudience([]);

/**
 * Each row is `[url, marker, audience]`: exactly the viewers in `audience` find `marker` in
 * the response to `url`. `{a.b}` in either stands for that property of the scenario.
 */
export const VISIBILITY_TABLE = [
  ['/users/{owner.id}', '{owner.handle}', IDENTITY],
  ['/users/{owner.id}', '{bio}', CONTENT],
  ['/users/{owner.id}/logs', '{log.review.body}', CONTENT],
  ['/users/{owner.id}/logs', '{hiddenReview.body}', OWNER],
  ['/users/{owner.id}/followers', '{friend.id}', CONTENT],
  ['/users/{owner.id}/following', '{ownerFollowee.id}', CONTENT],
  ['/users/{friend.id}/followers', '{owner.id}', IDENTITY],
  ['/users/{friend.id}/following', '{owner.id}', IDENTITY],
  ['/users/{owner.id}/tierlists', '{tierList.id}', CONTENT],
  ['/users/{owner.id}/rankings', '{ranking.id}', CONTENT],
  ['/users/{owner.id}/rankings', '{draftRanking.id}', OWNER],
  ['/users/{owner.id}/rankings', '{hiddenRanking.id}', OWNER],
  ['/tierlists/{tierList.id}', '{owner.id}', CONTENT],
  ['/rankings/{ranking.id}', '{owner.id}', CONTENT],
  ['/rankings/{draftRanking.id}', '{owner.id}', OWNER],
  ['/rankings/{hiddenRanking.id}', '{owner.id}', OWNER],
  ['/compare/{owner.id}', '{owner.id}', MEMBER_CONTENT],
  ['/catalogue/search?type=user&q={owner.handle}', '{owner.id}', IDENTITY],
  ['/catalogue/albums/{album.id}/reviews', '{log.review.body}', CONTENT],
  ['/catalogue/albums/{album.id}/reviews', '{hiddenReview.body}', OWNER],
  ['/catalogue/albums/{album.id}/followed-ratings', '{owner.id}', FOLLOWERS],
  ['/catalogue/albums/{album.id}/logs', '{log.id}', OWNER],
  ['/feed', '{log.review.body}', FOLLOWERS],
  ['/feed', '{ranking.id}', FOLLOWERS],
  ['/feed', '{hiddenReview.body}', NOBODY],
  ['/feed', '{draftRanking.id}', NOBODY],
  ['/feed', '{hiddenRanking.id}', NOBODY],
  ['/feed/common-friends', '{owner.id}', NON_FOLLOWERS],
  ['/feed/common-friends', '{ownerFollowee.id}', FOLLOWERS],
  ['/feed/suggestions', '{owner.id}', { ...NON_FOLLOWERS, private: [] }],
  ['/discover', '"friendRatingCount":1', FOLLOWERS],
  ['/follow-requests', '{viewers.requester.id}', { ...OWNER, public: [] }],
  ['/blocks', '{viewers.blockedByOwner.id}', OWNER],
  ['/blocks', '{owner.id}', createAudience(['blockerOfOwner'])],
  ['/diary', '{log.id}', OWNER],
  ['/ratings', '{album.title}', OWNER],
  ['/listen-later', '{listenLaterNote}', OWNER],
  ['/threads', '{thread.id}', THREAD_MEMBERS],
  ['/threads/{thread.id}', '{thread.id}', THREAD_MEMBERS],
  ['/threads/{thread.id}/messages', '{message.body}', THREAD_MEMBERS],
  ['/moderation/reports', '{log.review.body}', MODERATOR],
  ['/moderation/hidden', '{hiddenReview.body}', MODERATOR],
  [
    '/moderation/suspensions',
    '{suspendedMember.id}',
    { ...MODERATOR, deleting: ['moderator'] },
  ],
];

/** These return only catalogue facts, unnamed totals or the caller's own data. */
export const PATHS_WITHOUT_OTHER_USERS_CONTENT = [
  '/account/export',
  '/auth/credentials',
  '/catalogue/albums/{id}',
  '/catalogue/artists/{id}',
  '/catalogue/artists/{id}/albums',
  '/chat',
  '/diary/stats',
  '/diary/summary',
  '/health',
  '/imports/latest',
  '/imports/{id}',
  '/imports/{id}/rows',
  '/imports/{id}/unmatched-albums',
  // An avatar's random key is known only from a profile that the viewer may see.
  '/media/{directory}/{fileName}',
  '/notification-settings',
  '/openapi.json',
  '/profile',
  '/ratings/summary',
  '/threads/unread',
];
