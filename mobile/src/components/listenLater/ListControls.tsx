import { getReleaseDecade } from '@fullspin/contract/albums';
import { GENRES } from '@fullspin/contract/genres';
import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import {
  type ItemFilters,
  SORT_ORDERS,
  type SortOrder,
} from '../../utils/listenLaterView';
import ChipRow from '../ChipRow';
import DecadeFilterChip from '../DecadeFilterChip';
import GenreFilterChip from '../GenreFilterChip';
import MenuChip from '../MenuChip';

interface Props {
  /** The unfiltered list. The menus offer only its genres and decades, and the selected ones. */
  items: ListenLaterItem[];
  sortOrder: SortOrder;
  onChangeSortOrder: (sortOrder: SortOrder) => void;
  filters: ItemFilters;
  onChangeFilters: (filters: ItemFilters) => void;
}

const ListControls = ({
  items,
  sortOrder,
  onChangeSortOrder,
  filters,
  onChangeFilters,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const genres = new Set([filters.genre]);
  const decades = new Set([filters.decade]);
  for (const { album } of items) {
    genres.add(album.genre);
    decades.add(getReleaseDecade(album.releaseDate));
  }

  return (
    <ChipRow>
      <MenuChip
        title={t('listenLater.sort')}
        icon={ArrowDownUp}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`listenLater.sortOrders.${value}`),
        }))}
        value={sortOrder}
        onChange={onChangeSortOrder}
      />
      <GenreFilterChip
        genres={GENRES.filter(genre => genres.has(genre))}
        value={filters.genre}
        onChange={genre => onChangeFilters({ ...filters, genre })}
      />
      <DecadeFilterChip
        decades={[...decades]
          .filter(decade => decade !== null)
          .sort((a, b) => b - a)}
        value={filters.decade}
        onChange={decade => onChangeFilters({ ...filters, decade })}
      />
    </ChipRow>
  );
};

export default ListControls;
