export default {
  title: 'Import',
  introTitle: 'Bring your history with you',
  introMessage:
    "Move in your ratings, listens and reviews. You'll see a preview before anything changes.",
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Import another file',
  readingFile: 'Reading your file',
  notUtf8:
    "That file isn't UTF-8 text, so its accents could come out wrong. Open it in your spreadsheet app, save it as “CSV UTF-8”, and choose it again.",
  tooLarge:
    'That file is too large. The limit is {{megabytes}} MB and {{rowCount, number}} rows. Split it, and import each part.',
  formatsTitle: 'Files you can import',
  formats: {
    rateyourmusic: 'RateYourMusic',
    albumoftheyear: 'Album of the Year',
    spreadsheet: 'Your own spreadsheet',
    fullspin: 'Fullspin export',
  },
  formatHints: {
    rateyourmusic: 'Your music export, with or without reviews.',
    albumoftheyear: 'Your ratings export.',
    spreadsheet:
      'Saved as CSV or TSV, with Artist and Album columns, and any of Year, Rating, Date and Review.',
    fullspin: 'The ZIP file from Settings.',
  },
  rows_one: '{{count, number}} row',
  rows_other: '{{count, number}} rows',
  ratingCount_one: 'rating',
  ratingCount_other: 'ratings',
  logCount_one: 'listen',
  logCount_other: 'listens',
  reviewCount_one: 'review',
  reviewCount_other: 'reviews',
  listenLaterCount_one: 'for later',
  listenLaterCount_other: 'for later',
  previewNote:
    "Ratings you've already given here are kept, and nothing is posted to feeds.",
  previewNoteWithReviews:
    "Ratings you've already given here are kept, and nothing is posted to feeds. Other people can read imported reviews, like any you write here.",
  questions: {
    title: 'Check before you import',
    scale: 'What are your scores out of?',
    outOf: 'Out of {{scale}}',
    dateOrder: 'Which day is {{date}}?',
    countsRatingDatesAsListens: 'Count rating dates as listens',
    countsRatingDatesAsListensHint:
      'Adds each album to your Diary on the day you rated it.',
    savesBareRowsForLater: 'Save the rest to Listen Later',
    savesBareRowsForLaterHint:
      'For albums with no score, date or review, which are otherwise skipped.',
  },
  scoresTitle: 'How your scores become stars',
  scoreRange: '{{minScore}} to {{maxScore}}',
  samplesTitle: 'The first rows',
  listenedOn: 'Listened {{date}}',
  goesToListenLater: 'Goes to Listen Later',
  refusedTitle_one: '{{count, number}} row will be skipped',
  refusedTitle_other: '{{count, number}} rows will be skipped',
  moreRefusedRows: "You'll get the full list after the import.",
  ignoredColumns: "Columns that won't be imported: {{names}}.",
  confirm: 'Import',
  runningTitle: 'Importing your history',
  runningMessage:
    'You can leave this screen or close the app. The import carries on.',
  progress_one: '{{processedRowCount, number}} of {{count, number}} row',
  progress_other: '{{processedRowCount, number}} of {{count, number}} rows',
  savingRatings: 'Saving your ratings',
  failedTitle: 'The import stopped',
  failedMessage:
    'What it had imported is saved. Choose {{fileName}} again to finish: nothing is added twice.',
  doneTitle: 'Import finished',
  openDiary: 'Open my Diary',
  openRatings: 'See my ratings',
  outcomes: {
    importedRowCount: 'Imported',
    unchangedRowCount: 'Nothing new to add',
    refusedRowCount: 'Skipped',
  },
  tabs: {
    unmatched: 'No match {{total, number}}',
    refused: 'Skipped {{total, number}}',
    notices: 'To check {{total, number}}',
  },
  tabHints: {
    unmatched:
      'These had no certain match in the catalogue, so we added them as your file names them. Your entries are safe on them, and you can match each one.',
    refused:
      'Fix these rows in your file and import it again. Nothing is added twice.',
    notices: 'These rows were read, but the result differs from your file.',
  },
  line: 'Line {{lineNumber}}',
  reasons: {
    missing_artist: 'The artist is missing.',
    missing_title: 'The album title is missing.',
    name_too_long:
      'The artist or title is over {{catalogueNameMaxLength}} characters.',
    invalid_characters: "It holds a character that isn't text.",
    invalid_date:
      'No such date: “{{value}}”. It needs a real day, month and year.',
    date_too_early: '“{{value}}” is before 1900.',
    date_in_future: '“{{value}}” is in the future.',
    invalid_score: "“{{value}}” isn't a score. Use a number or stars.",
    score_above_scale: '“{{value}}” is above the top of the scale.',
    review_too_long:
      'The review is over {{historyReviewMaxLength, number}} characters.',
    note_too_long: 'The note is over {{listenLaterNoteMaxLength}} characters.',
    unclosed_quote: 'A quotation mark is opened and never closed.',
    extra_cells:
      'It has more cells than there are columns. Put text with commas in quotation marks.',
    bare_row: 'It has no score, date or review.',
    invalid_record: 'This entry in the export is damaged.',
  },
  notices: {
    rows_disagree:
      'Your rows for this album disagree. This one gives {{stars}} out of 5, and the rating is {{finalStars}}.',
    rating_kept:
      "This row gives {{stars}} out of 5. We kept the {{finalStars}} you'd already given.",
    review_split:
      "The review is over {{reviewMaxLength, number}} characters, so it's on the album's page in several parts.",
  },
  move: {
    match: 'Match',
    matchAlbum: 'Match {{title}}',
    title: 'Match album',
    prompt: 'Which album is “{{title, short}}” by {{artistName, short}}?',
    confirmTitle: 'Move to “{{title, short}}”?',
    confirmMessage:
      "Your listens, reviews, rating and bookmark move there from “{{title, short}}”. If you've already rated that album, its rating stays.",
    confirm: 'Move',
    done: 'Moved to “{{title, short}}”',
  },
};
