import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useListenLaterPrompt } from '../../hooks/useListenLaterPrompt';
import { LogSheetContext, type LogSheetRequest } from '../../hooks/useLogSheet';
import { getDraftKey } from '../../redux/drafts';
import { waitForImmediateRejection } from '../../redux/outbox/firstAttempt';
import { selectRejectedWrites } from '../../redux/outbox/outboxSlice';
import { selectIsMember } from '../../redux/session';
import { useModalLock } from '../overlays/useModalLock';
import { toCorrectionRequest } from './correctionRequest';
import LogSheet from './LogSheet';
import { useRejectionToast } from './useRejectionToast';

/** Hosts the app's one Log sheet. Save closes it without waiting, and a rejection opens it again. */
const LogSheetProvider = ({ children }: PropsWithChildren): ReactElement => {
  const store = useAppStore();
  const isMember = useAppSelector(selectIsMember);
  const offerRemoval = useListenLaterPrompt();
  const [request, setRequest] = useState<LogSheetRequest | null>(null);
  const canShowSheet = useModalLock(request !== null);
  useRejectionToast();

  // When a session expires the sheet closes, and its draft stays with that account.
  if (request && !isMember) {
    setRequest(null);
  }

  const openSheet = useCallback((nextRequest: LogSheetRequest) => {
    Keyboard.dismiss();
    setRequest(nextRequest);
  }, []);

  const handleClosed = async (writeId: string | undefined): Promise<void> => {
    setRequest(null);
    if (!request || !writeId) {
      return;
    }
    request.onSaved?.();
    const isRejected = selectRejectedWrites(store.getState()).some(
      ({ id }) => id === writeId,
    );
    if (request.subject.type === 'newLog' && !isRejected) {
      await offerRemoval(request.subject.album);
    }
    const rejectedWrite = await waitForImmediateRejection(store, writeId);
    if (rejectedWrite) {
      setRequest(current => current ?? toCorrectionRequest(rejectedWrite));
    }
  };

  return (
    <LogSheetContext value={openSheet}>
      {children}
      {request && canShowSheet && (
        <LogSheet
          key={request.rejection?.write.id ?? getDraftKey(request.subject)}
          request={request}
          onClosed={handleClosed}
        />
      )}
    </LogSheetContext>
  );
};

export default LogSheetProvider;
