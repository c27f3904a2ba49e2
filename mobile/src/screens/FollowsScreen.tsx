import {
  FOLLOW_DIRECTIONS,
  type FollowListUser,
} from '@fullspin/contract/follows';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import EmptyState from '../components/EmptyState';
import FindPeopleButton from '../components/follows/FindPeopleButton';
import FollowButton from '../components/follows/FollowButton';
import RemovableUserRow from '../components/follows/RemovableUserRow';
import MemberRow from '../components/MemberRow';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import TabStrip from '../components/TabStrip';
import { useAppSelector } from '../hooks/useAppStore';
import { usePagedResource } from '../hooks/usePagedResource';
import { useResource } from '../hooks/useResource';
import { useTranslation } from '../hooks/useTranslation';
import { followsApi } from '../redux/api/follows';
import { usersApi } from '../redux/api/users';
import { selectUserId } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';

const FollowsScreen = ({
  navigation,
  route,
}: StackScreenProps<'Follows'>): ReactElement => {
  const { t } = useTranslation();
  const { userId, direction } = route.params;
  const viewerId = useAppSelector(selectUserId);
  const isOwnList = viewerId === userId;
  const owner = useResource(usersApi.endpoints.getUser, userId);
  const users = usePagedResource(followsApi.endpoints.getFollows, {
    userId,
    direction,
  });

  const renderRow = (user: FollowListUser): ReactElement => {
    if (isOwnList && direction === 'followers') {
      return <RemovableUserRow action="removeFollower" user={user} />;
    }
    return (
      <MemberRow
        user={user}
        trailing={user.id !== viewerId && <FollowButton user={user} />}
      />
    );
  };

  return (
    <Screen title={owner.data?.handle}>
      <TabStrip
        tabs={FOLLOW_DIRECTIONS.map(value => ({
          value,
          label: t(`profile.${value}Tab`),
        }))}
        value={direction}
        onChange={value => navigation.setParams({ direction: value })}
      />
      <PagedList
        key={direction}
        resource={users}
        items={users.data}
        keyExtractor={user => user.id}
        renderItem={({ item }) => renderRow(item)}
        emptyState={
          <EmptyState icon={Users} title={t(`profile.${direction}Empty`)}>
            {isOwnList && <FindPeopleButton />}
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default FollowsScreen;
