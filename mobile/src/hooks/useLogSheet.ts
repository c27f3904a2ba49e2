import type { Album } from '@fullspin/contract/albums';
import type { Log } from '@fullspin/contract/logs';
import { createContext, useMemo } from 'react';

import type { Write } from '../redux/outbox/outboxSlice';
import {
  getChangedValues,
  type LogFormValues,
  type LogSubject,
  toLogFormValues,
} from '../utils/logForm';
import { useRequiredContext } from './useRequiredContext';
import { useRequireMember } from './useRequireMember';

export interface LogSheetRequest {
  subject: LogSubject;
  /** The rejected write that Save replaces, and the values that it tried to save. */
  rejection?: { write: Write; values: Partial<LogFormValues> };
  onSaved?: () => void;
}

type OpenLogSheet = (request: LogSheetRequest) => void;

export const LogSheetContext = createContext<OpenLogSheet | null>(null);

/** Returns the request that reopens the form of a rejected write, or null if it has no form. */
export const toCorrectionRequest = (write: Write): LogSheetRequest | null => {
  const { operation, error } = write;
  if (operation.type === 'updateReview') {
    const { album, previousReview, review } = operation;
    return {
      subject: { type: 'review', album, review: previousReview },
      rejection: {
        write,
        values: { body: review.body, hasSpoilers: review.hasSpoilers },
      },
    };
  }
  if (operation.type !== 'createLog' && operation.type !== 'updateLog') {
    return null;
  }

  const { album, id } = operation.log;
  const values = toLogFormValues(operation.log);
  // An edit of a log that another device has deleted can be saved as that log again.
  if (operation.type === 'createLog' || error?.code === 'not_found') {
    return {
      subject: { type: 'newLog', album, rejectedLogId: id },
      rejection: { write, values },
    };
  }
  const log = operation.previousLog;
  return {
    subject: { type: 'log', album, log },
    rejection: {
      write,
      values: getChangedValues(toLogFormValues(log), values),
    },
  };
};

interface LogSheetControls {
  openLogSheet: OpenLogSheet;
  logAlbum(album: Album): void;
  editLog(log: Log): void;
}

/** A guest is asked to sign in first, and the sheet then opens. */
export const useLogSheet = (): LogSheetControls => {
  const showSheet = useRequiredContext(LogSheetContext);
  const requireMember = useRequireMember();
  return useMemo(() => {
    const openLogSheet: OpenLogSheet = request =>
      requireMember(() => showSheet(request));
    return {
      openLogSheet,
      logAlbum: album => openLogSheet({ subject: { type: 'newLog', album } }),
      editLog: log =>
        openLogSheet({ subject: { type: 'log', album: log.album, log } }),
    };
  }, [requireMember, showSheet]);
};
