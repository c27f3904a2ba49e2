export default {
  open: 'Share story',
  title: 'Your story',
  preview: 'Preview of your story',
  attribution: 'on Fullspin',
  excerpt: 'Excerpt',
  excerptPlaceholder: 'Add a few words, or leave this empty',
  spoilerHint: 'Your review has spoilers, so it was left out.',
  coverMissing: "A cover couldn't be loaded, so a plain sleeve is shown.",
  save: 'Save to device',
  share: 'Share',
  saved: 'Saved to your photos',
  accessDenied:
    "Fullspin isn't allowed to add to your photos. You can still use Share, or allow it in your phone's settings.",
  saveFailed: "The image couldn't be saved. Try again.",
  shareFailed: "The image couldn't be shared. Try again.",
};
