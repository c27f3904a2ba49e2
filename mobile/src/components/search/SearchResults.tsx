import { LIMITS } from '@fullspin/contract/limits';
import type { Page } from '@fullspin/contract/pages';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';

import type { PagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';

interface Props<Result> {
  query: string | undefined;
  resource: PagedResource<Page<Result>>;
  renderRow: (result: Result) => ReactElement;
  shortQueryHint?: string;
  errorTitle?: string;
  footer?: ReactNode;
}

const SearchResults = <Result extends { id: string }>({
  query,
  resource,
  renderRow,
  shortQueryHint,
  ...listProps
}: Props<Result>): ReactElement => {
  const { t } = useTranslation();
  if (query === undefined) {
    return (
      <EmptyState
        icon={Search}
        title={t('search.tooShort', { limit: LIMITS.searchMinLength })}
        message={shortQueryHint}
      />
    );
  }

  return (
    <PagedList
      resource={resource}
      items={resource.data}
      keyExtractor={result => result.id}
      renderItem={({ item }) => renderRow(item)}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('search.noResults', { query })}
          message={t('search.noResultsHint')}
        />
      }
      {...listProps}
    />
  );
};

export default SearchResults;
