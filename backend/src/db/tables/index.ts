import type { AccountTables } from './accounts';
import type { CatalogueTables } from './catalogue';
import type { ChatTables } from './chat';
import type { ImportTables } from './imports';
import type { ListenLaterTables } from './listenLater';
import type { ListTables } from './lists';
import type { LogTables } from './logs';
import type { ReportTables } from './reports';
import type { SocialTables } from './social';

/** `bigint`, `date` and `timestamptz` columns are strings; timestamps are ISO 8601 in UTC. */
export interface Tables
  extends
    AccountTables,
    CatalogueTables,
    ChatTables,
    ImportTables,
    ListenLaterTables,
    ListTables,
    LogTables,
    ReportTables,
    SocialTables {}
