export default {
  tagline: 'A diary for albums, start to finish.',
  promise: 'Every feature free. No ads, no trackers.',
  sessionExpired:
    'Your session has ended. Sign in again and everything you saved on this phone will be waiting.',
  email: 'E-mail address',
  emailHint: 'New here? A code creates your account.',
  password: 'Password',
  sendCode: 'Send me a code',
  usePassword: 'Use a password',
  useCode: 'Use a code instead',
  browseAsGuest: 'Look around as a guest',
  codeSent:
    'We sent a 6-digit code to {{email}}. It works for {{minutes}} minutes.',
  code: 'Code',
  resendCode: 'Send a new code',
  codeResent: 'New code sent',
  changeEmail: 'Use another address',
  onboardingTitle: 'Your profile',
  handle: 'Handle',
  handleHint: '3 to 20 characters: a–z, 0–9 and _',
  displayName: 'Display name',
  favouriteGenres: 'Favourite genres',
  genreHint: 'Choose 1 to {{limit}}. They shape your recommendations.',
  finishOnboarding: 'Start my diary',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  photoDenied:
    "Fullspin can't see your photos. You can allow it in your phone's settings.",
  photoTooLarge:
    'Choose a photo under {{megabytes}} MB and {{megapixels}} megapixels.',
};
