import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import EmptyState from '../components/EmptyState';
import FollowRequestRow from '../components/follows/FollowRequestRow';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { usePagedResource } from '../hooks/usePagedResource';
import { useTranslation } from '../hooks/useTranslation';
import { followsApi } from '../redux/api/follows';

const FollowRequestsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const requests = usePagedResource(
    followsApi.endpoints.getFollowRequests,
    undefined,
  );

  return (
    <Screen title={t('profile.requests')}>
      <PagedList
        resource={requests}
        items={requests.data}
        keyExtractor={user => user.id}
        renderItem={({ item }) => <FollowRequestRow user={item} />}
        emptyState={
          <EmptyState
            icon={UserCheck}
            title={t('profile.requestsEmpty')}
            message={t('profile.requestsEmptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default FollowRequestsScreen;
