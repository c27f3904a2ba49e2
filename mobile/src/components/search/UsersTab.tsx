import type { ReactElement } from 'react';

import { usePagedResource } from '../../hooks/usePagedResource';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { catalogueApi } from '../../redux/api/catalogue';
import MemberRow from '../MemberRow';
import SearchResults from './SearchResults';

interface Props {
  text: string;
}

const UsersTab = ({ text }: Props): ReactElement => {
  const { query, queryArg } = useSearchQuery(text);
  const users = usePagedResource(catalogueApi.endpoints.searchUsers, queryArg);
  return (
    <SearchResults
      query={query}
      resource={users}
      renderRow={user => <MemberRow user={user} />}
    />
  );
};

export default UsersTab;
