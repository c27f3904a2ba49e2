export default {
  title: 'Our promise',
  free: {
    title: 'Every feature is free',
    paragraphs: ['There is no subscription, no paid tier and nothing to buy.'],
  },
  noAds: {
    title: 'No ads, no trackers',
    paragraphs: [
      "Fullspin shows no ads, reads no advertising identifier and has no trackers. The app talks only to Fullspin's own server.",
    ],
  },
  storage: {
    title: 'What we store',
    paragraphs: [
      'Your e-mail address, profile, settings and current sign-ins. A password is kept only in scrambled form. So is your network address, briefly, to limit sign-in attempts. If you allow push notifications, we keep the token that delivers them.',
      'What you add: logs, ratings, reviews, likes, lists, Listen Later, follows, blocks, messages, reports, imported history, and albums you add or dismiss.',
      "Your phone keeps your drafts, recent searches and a copy of your Listen Later, your latest logs and ratings and what you've opened, so the app works offline. Signing out clears them, apart from cached pictures.",
    ],
  },
  visibility: {
    title: 'Who sees it',
    paragraphs: [
      'Your handle, name, photo and counts are public. So are the rest of your profile and your logs, ratings, reviews, published lists and follow lists, unless you make your account private: then they are for your followers. Your stars count in album averages either way.',
      'Other members never see your e-mail address, drafts or Listen Later.',
      'Messages are for you and the person you write to. Moderators see what gets reported. Nothing is end-to-end encrypted, so whoever runs the server can read what it stores.',
    ],
  },
  ownership: {
    title: 'Your data is yours',
    paragraphs: [
      'Export it from Settings at any time. Your diary, ratings and Listen Later open in a spreadsheet.',
      'Delete your account from Settings at any time. What you posted is hidden at once and erased after {{days}} days. Albums you added stay in the catalogue, with no link to you.',
    ],
  },
};
