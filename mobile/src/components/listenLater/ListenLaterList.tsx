import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import type { ListRenderItem } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useListenLater } from '../../hooks/useListenLater';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useTranslation } from '../../hooks/useTranslation';
import {
  filterItems,
  type ItemFilters,
  NO_FILTERS,
  sortItems,
  type SortOrder,
} from '../../utils/listenLaterView';
import Button from '../Button';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import ListControls from './ListControls';
import ListenLaterRow from './ListenLaterRow';
import PickCard from './PickCard';
import RejectedChanges from './RejectedChanges';

const renderRow: ListRenderItem<ListenLaterItem> = ({ item }) => (
  <ListenLaterRow item={item} />
);

interface Props {
  filters: ItemFilters;
  onChangeFilters: (filters: ItemFilters) => void;
}

const ListenLaterList = ({ filters, onChangeFilters }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const { items, ...resource } = useListenLater();
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const matchingItems = useMemo(
    () => sortItems(filterItems(items, filters), sortOrder),
    [filters, items, sortOrder],
  );

  const controls = (
    <>
      <PickCard items={matchingItems} totalCount={items.length} />
      <ListControls
        items={items}
        sortOrder={sortOrder}
        onChangeSortOrder={setSortOrder}
        filters={filters}
        onChangeFilters={onChangeFilters}
      />
    </>
  );

  const emptyState =
    items.length === 0 ? (
      <EmptyState
        icon={Bookmark}
        title={t('listenLater.emptyTitle')}
        message={t('listenLater.emptyMessage')}
      >
        <Button
          label={t('listenLater.addAlbums')}
          onPress={() =>
            requireMember(() => navigation.navigate('ListenLaterPicker'))
          }
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('listenLater.noMatchesTitle')}
        message={t('listenLater.noMatchesMessage')}
      >
        <Button
          label={t('listenLater.showAll')}
          variant="secondary"
          onPress={() => onChangeFilters(NO_FILTERS)}
        />
      </EmptyState>
    );

  return (
    <PagedList
      scrollResetKey={filters.query}
      resource={resource}
      items={matchingItems}
      keyExtractor={item => item.album.id}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <RejectedChanges />
          {items.length > 0 && controls}
        </>
      }
      emptyState={emptyState}
    />
  );
};

export default ListenLaterList;
