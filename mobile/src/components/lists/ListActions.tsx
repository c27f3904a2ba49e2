import type { List } from '@fullspin/contract/lists';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useTranslation } from '../../hooks/useTranslation';
import { selectUserId } from '../../redux/session';
import IconButton from '../IconButton';
import ListMenuButton from './ListMenuButton';
import TierListStoryButton from './TierListStoryButton';

interface Props {
  list: List;
}

/** The header buttons of a list: the author's actions, or Report for anyone else. */
const ListActions = ({ list }: Props): ReactElement => {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const isAuthor = useAppSelector(selectUserId) === list.author.id;

  return isAuthor ? (
    <>
      {list.type === 'tierlist' && <TierListStoryButton list={list} />}
      <ListMenuButton list={list} />
    </>
  ) : (
    <IconButton
      icon={Flag}
      label={t('lists.report')}
      onPress={() => openReport({ targetType: 'list', targetId: list.id })}
    />
  );
};

export default ListActions;
