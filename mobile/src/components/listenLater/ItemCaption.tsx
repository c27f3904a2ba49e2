import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { toLocalDate } from '../../utils/dates';
import AppText from '../AppText';

interface Props {
  item: ListenLaterItem;
}

/** The date added, followed by the note. */
const ItemCaption = ({ item }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const date = formatShortDate(toLocalDate(new Date(item.addedAt)));

  return (
    <AppText variant="time" color="secondary" numberOfLines={2}>
      {t('listenLater.addedOn', { date })}
      {item.note !== null && (
        <>
          {' · '}
          <AppText variant="time">{item.note}</AppText>
        </>
      )}
    </AppText>
  );
};

export default ItemCaption;
