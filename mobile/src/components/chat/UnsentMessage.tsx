import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsChatConnected } from '../../redux/chat/chatSlice';
import { selectConnectionStatus } from '../../redux/connection';
import { syncRequested } from '../../redux/outbox/outboxSender';
import { type Write, writeDiscarded } from '../../redux/outbox/outboxSlice';
import Bubble from './Bubble';

interface Props {
  body: string;
  write: Write;
  /** Moves the text back to the composer. Absent if the thread has none. */
  onEdit?: (body: string) => void;
}

const UnsentMessage = ({ body, write, onEdit }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showMenu } = useDialog();
  const getErrorMessage = useErrorMessage();
  const isConnected = useAppSelector(selectIsChatConnected);
  // A socket can stay open for a while after the network has gone.
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';

  const openMenu = async (): Promise<void> => {
    const choice = await showMenu(t('chat.message'), [
      ...(onEdit
        ? [{ value: 'edit', label: t('common.edit'), icon: Pencil }]
        : []),
      {
        value: 'discard',
        label: t('common.discard'),
        icon: Trash,
        isDestructive: true,
      },
    ]);
    if (choice === 'edit') {
      onEdit?.(body);
    }
    if (choice) {
      dispatch(writeDiscarded(write.id));
    }
  };

  if (write.status === 'rejected') {
    return (
      <Bubble
        body={body}
        caption={t('chat.rejected', { reason: getErrorMessage(write.error) })}
        isOwn
        hasFailed
        onPress={openMenu}
      />
    );
  }
  if (isOffline || !isConnected || write.error) {
    return (
      <Bubble
        body={body}
        caption={t('chat.notSent')}
        isOwn
        hasFailed
        onPress={() => dispatch(syncRequested())}
      />
    );
  }
  return <Bubble body={body} caption={t('chat.sending')} isOwn />;
};

export default UnsentMessage;
