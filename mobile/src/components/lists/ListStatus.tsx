import type { ListSummary } from '@fullspin/contract/lists';
import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';

interface Props {
  list: ListSummary;
}

/** The lines under a list's title: draft state, artist, album count and moderation label. */
const ListStatus = ({ list }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="secondary" color="secondary" numberOfLines={2}>
        {joinDetails([
          list.state === 'draft' && t('lists.draft'),
          list.type === 'tierlist' && list.artistName,
          t('lists.albumCount', { count: list.albumCount }),
        ])}
      </AppText>
      {list.visibility === 'hidden' && (
        <AppText variant="label" color="danger">
          {t('lists.hidden')}
        </AppText>
      )}
    </>
  );
};

export default ListStatus;
