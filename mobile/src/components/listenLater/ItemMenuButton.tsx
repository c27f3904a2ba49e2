import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDialog } from '../../hooks/useDialog';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import RowMenuButton from '../RowMenuButton';

interface Props {
  item: ListenLaterItem;
  onRemove: () => void;
}

const ItemMenuButton = ({ item, onRemove }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const { showDialog } = useDialog();

  const editNote = (): void =>
    requireMember(() => navigation.navigate('ListenLaterNote', { item }));

  const openMenu = async (): Promise<void> => {
    const chosenAction = await showDialog({
      layout: 'menu',
      title: item.album.title,
      message: item.note ?? undefined,
      options: [
        {
          value: editNote,
          label: t(item.note ? 'listenLater.editNote' : 'listenLater.addNote'),
          icon: Pencil,
        },
        {
          value: onRemove,
          label: t('common.remove'),
          icon: BookmarkX,
          isDestructive: true,
        },
      ],
    });
    chosenAction?.();
  };

  return (
    <RowMenuButton
      label={t('listenLater.itemOptions', { title: item.album.title })}
      onPress={openMenu}
    />
  );
};

export default ItemMenuButton;
