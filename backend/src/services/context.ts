import type { Logger } from '../core/logger';
import type { Mailer } from '../core/mailer';
import type { PushSender } from '../core/pushSender';
import type { TokenCodec } from '../core/tokens';
import type { DatabaseConnection } from '../db/database';
import type { MediaStorage } from '../storage/mediaStorage';

/** The dependencies that an entry point passes to the server and the worker. */
export interface AppContext extends DatabaseConnection {
  databaseUrl: string;
  logger: Logger;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  tokenCodec: TokenCodec;
  /** If absent, notifications reach open apps only. */
  pushSender?: PushSender;
}
