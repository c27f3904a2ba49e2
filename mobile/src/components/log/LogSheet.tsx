import { type ReactElement, useCallback, useMemo, useState } from 'react';

import type { LogSheetRequest } from '../../hooks/useLogSheet';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import ModalSheet from '../overlays/ModalSheet';
import SheetDragArea from '../overlays/SheetDragArea';
import LogForm from './LogForm';
import LogSheetHeader from './LogSheetHeader';

const LOG_SHEET_HEIGHT = 660;
const REVIEW_SHEET_HEIGHT = 460;

interface Props {
  request: LogSheetRequest;
  /** `writeId` is set if the sheet queued a write. */
  onClosed: (writeId: string | undefined) => void;
}

const LogSheet = ({ request, onClosed }: Props): ReactElement => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(true);
  const [savedWriteId, setSavedWriteId] = useState<string>();
  const { album, type } = request.subject;
  const { title } = album;

  const closeSheet = useCallback(() => setIsOpen(false), []);

  const handleSaved = useCallback(
    (writeId: string | undefined) => {
      setSavedWriteId(writeId);
      closeSheet();
      if (writeId) {
        showToast(
          type === 'newLog'
            ? t('log.logged', { title })
            : t('log.changesSaved'),
        );
      }
    },
    [closeSheet, showToast, t, title, type],
  );
  // The same element keeps the sheet from rendering again as it starts to close.
  const content = useMemo(
    () => (
      <>
        <SheetDragArea>
          <LogSheetHeader album={album} onClose={closeSheet} />
        </SheetDragArea>
        <LogForm
          request={request}
          onSaved={handleSaved}
          onDiscarded={closeSheet}
        />
      </>
    ),
    [album, closeSheet, handleSaved, request],
  );

  return (
    <ModalSheet
      label={t(type === 'newLog' ? 'log.logTitle' : 'log.editTitle', { title })}
      preferredHeight={
        type === 'review' ? REVIEW_SHEET_HEIGHT : LOG_SHEET_HEIGHT
      }
      isOpen={isOpen}
      onRequestClose={closeSheet}
      onClosed={() => onClosed(savedWriteId)}
    >
      {content}
    </ModalSheet>
  );
};

export default LogSheet;
