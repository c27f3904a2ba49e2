import type { List, ListState } from '@fullspin/contract/lists';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { toApiError } from '../../api/apiError';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type DialogOption, useDialog } from '../../hooks/useDialog';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import {
  useDeleteListMutation,
  useSetListStateMutation,
} from '../../redux/api/lists';
import IconButton from '../IconButton';

interface Props {
  list: List;
}

/** The author's menu: Edit, Publish or Unpublish, and Delete. */
const ListMenuButton = ({ list }: Props): ReactElement => {
  const { type, id, title } = list;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMenu, askConfirmation } = useDialog();
  const requireMember = useRequireMember();
  const showToast = useToast();
  const showError = useErrorToast();
  const showOutcome = useOutcomeToast();
  const [setListState, stateRequest] = useSetListStateMutation();
  const [deleteList, deleteRequest] = useDeleteListMutation();

  const openEditor = (): void =>
    list.type === 'tierlist'
      ? navigation.navigate('TierListEditor', {
          artistId: list.artistId,
          tierListId: id,
        })
      : navigation.navigate('RankingEditor', { rankingId: id });

  const changeState = async (state: ListState): Promise<void> => {
    if (list.albumCount === 0) {
      showToast(t('lists.albumRequired'));
      return;
    }
    await showOutcome(
      setListState({ type, id, state }),
      t(state === 'draft' ? 'lists.unpublished' : 'lists.published'),
    );
  };

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('lists.deleteTitle', { title }),
      message: t('lists.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await deleteList({ type, id });
    // A retried deletion that finds nothing has succeeded.
    if (error && toApiError(error).code !== 'not_found') {
      showError(error);
      return;
    }
    showToast(t('lists.deleted'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const openMenu = async (): Promise<void> => {
    const options: DialogOption<() => void>[] = [
      { value: openEditor, label: t('common.edit'), icon: Pencil },
      list.state === 'draft'
        ? {
            value: () => changeState('published'),
            label: t('lists.publish'),
            icon: Eye,
          }
        : {
            value: () => changeState('draft'),
            label: t('lists.unpublish'),
            icon: EyeOff,
          },
      {
        value: confirmDeletion,
        label: t('common.delete'),
        icon: Trash,
        isDestructive: true,
      },
    ];
    const action = await showMenu(title, options);
    if (action) {
      requireMember(action);
    }
  };

  return (
    <IconButton
      icon={EllipsisVertical}
      label={t('common.moreOptions')}
      isDisabled={stateRequest.isLoading || deleteRequest.isLoading}
      onPress={openMenu}
    />
  );
};

export default ListMenuButton;
