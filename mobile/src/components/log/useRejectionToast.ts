import { useEffect, useRef } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { getOperationAlbum } from '../../redux/outbox/operations';
import { selectRejectedWrites } from '../../redux/outbox/outboxSlice';

/** Announces each rejected write, since the user may be on a screen that does not list it. */
export const useRejectionToast = (): void => {
  const { t } = useTranslation();
  const showToast = useToast();
  const writes = useAppSelector(selectRejectedWrites);
  const announcedWrites = useRef(writes);

  useEffect(() => {
    const operation = writes.find(
      write => !announcedWrites.current.includes(write),
    )?.operation;
    announcedWrites.current = writes;
    if (operation) {
      const { title } = getOperationAlbum(operation);
      showToast(t('log.rejectionNotice', { title }));
    }
  }, [showToast, t, writes]);
};
