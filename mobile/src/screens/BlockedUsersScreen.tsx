import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import EmptyState from '../components/EmptyState';
import RemovableUserRow from '../components/follows/RemovableUserRow';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { usePagedResource } from '../hooks/usePagedResource';
import { useTranslation } from '../hooks/useTranslation';
import { blocksApi } from '../redux/api/blocks';

const BlockedUsersScreen = (): ReactElement => {
  const { t } = useTranslation();
  const users = usePagedResource(
    blocksApi.endpoints.getBlockedUsers,
    undefined,
  );

  return (
    <Screen title={t('profile.blockedUsers')}>
      <PagedList
        resource={users}
        items={users.data}
        keyExtractor={user => user.id}
        renderItem={({ item }) => (
          <RemovableUserRow action="unblock" user={item} />
        )}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('profile.blockedEmpty')}
            message={t('profile.blockedEmptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default BlockedUsersScreen;
