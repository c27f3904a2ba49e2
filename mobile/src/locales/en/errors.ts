export default {
  network: "Can't reach Fullspin. Check your connection and try again.",
  timeout: 'That took too long. Try again.',
  unknown: 'Something went wrong. Try again.',
  validation_failed: "Something here isn't valid. Check it and try again.",
  invalid_cursor: 'This list has changed. Refresh it.',
  invalid_image: "That picture can't be read. Choose a JPEG or PNG.",
  invalid_file: "That file can't be read.",
  empty_file: 'That file has no rows to import.',
  missing_columns:
    'That file has no Artist and Album columns. Give those two columns these headings, save it as “CSV UTF-8”, and choose it again.',
  invalid_export:
    "That isn't a complete Fullspin export. If it's an Excel or Numbers file, save it as “CSV UTF-8” and choose that instead.",
  unsupported_export_version:
    "That export is from a newer version of Fullspin, which this server can't read yet.",
  confirmation_mismatch: "That isn't your handle.",
  reauthentication_failed: "That code or password isn't right.",
  unauthenticated: 'Sign in to continue.',
  invalid_code:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_credentials:
    "That e-mail and password don't match. You can sign in with a code instead.",
  invalid_refresh_token: 'Your session has ended. Sign in again.',
  forbidden: "You can't do that.",
  profile_required: 'Finish setting up your profile first.',
  follow_required:
    'You can start a conversation once one of you follows the other.',
  thread_frozen: "You can't send messages in this conversation.",
  account_suspended: "Your account is suspended, so you can't make changes.",
  account_deleting: 'This account is being deleted.',
  not_found: 'It may have been removed, or it may be private.',
  conflict: 'This was changed somewhere else. Refresh and try again.',
  handle_taken: 'That handle is taken.',
  payload_too_large: "That's too large to send.",
  unsupported_media_type: "That kind of file isn't supported.",
  rate_limited: 'Too many tries. Wait a moment.',
  internal_error: 'Something went wrong on our side. Try again.',
  database_unavailable: 'Fullspin is unavailable right now. Try again shortly.',
  mail_unavailable: "We couldn't send the e-mail. Try again shortly.",
  storage_unavailable: "We couldn't store that file. Try again shortly.",
  retryInMinutes_one: 'Too many tries. Try again in a minute.',
  retryInMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  retryInHours: 'Too many tries. Try again in {{count}} hours.',
};
