import accounts from './001-accounts';
import catalogue from './002-catalogue';
import logs from './003-logs';
import listenLater from './004-listen-later';
import lists from './005-lists';
import social from './006-social';
import chat from './007-chat';
import reports from './008-reports';
import imports from './009-imports';
import readIndexes from './010-read-indexes';
import searchTiers from './011-search-tiers';
import integerIds from './012-integer-ids';
import catalogueWrites from './013-catalogue-writes';
import importWrites from './014-import-writes';
import hashedKeys from './015-hashed-keys';
import likesByUser from './016-likes-by-user';

/** SQL scripts by migration name, applied in name order. A released script is never edited. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-accounts': accounts,
  '002-catalogue': catalogue,
  '003-logs': logs,
  '004-listen-later': listenLater,
  '005-lists': lists,
  '006-social': social,
  '007-chat': chat,
  '008-reports': reports,
  '009-imports': imports,
  '010-read-indexes': readIndexes,
  '011-search-tiers': searchTiers,
  '012-integer-ids': integerIds,
  '013-catalogue-writes': catalogueWrites,
  '014-import-writes': importWrites,
  '015-hashed-keys': hashedKeys,
  '016-likes-by-user': likesByUser,
};
