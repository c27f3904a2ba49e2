import type { Album } from '@fullspin/contract/albums';
import type { Log } from '@fullspin/contract/logs';
import { createContext, useMemo } from 'react';

import type { Write } from '../redux/outbox/outboxSlice';
import type { LogFormValues, LogSubject } from '../utils/logForm';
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
