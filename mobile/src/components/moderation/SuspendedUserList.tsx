import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import {
  moderationApi,
  useEndSuspensionMutation,
} from '../../redux/api/moderation';
import Button from '../Button';
import EmptyState from '../EmptyState';
import MemberRow from '../MemberRow';
import PagedList from '../PagedList';

const SuspendedUserList = (): ReactElement => {
  const { t } = useTranslation();
  const showOutcome = useOutcomeToast();
  const users = usePagedResource(
    moderationApi.endpoints.getSuspendedUsers,
    undefined,
  );
  const [endSuspension, { isLoading, originalArgs: pendingId }] =
    useEndSuspensionMutation();

  return (
    <PagedList
      resource={users}
      items={users.data}
      keyExtractor={user => user.id}
      renderItem={({ item: user }) => (
        <MemberRow
          user={user}
          trailing={
            <Button
              label={t('moderation.reinstate')}
              accessibilityLabel={t('moderation.reinstateUser', {
                handle: user.handle,
              })}
              variant="secondary"
              size="small"
              isLoading={isLoading && pendingId === user.id}
              onPress={() =>
                showOutcome(endSuspension(user.id), t('moderation.reinstated'))
              }
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={Lock}
          title={t('moderation.noSuspensionsTitle')}
          message={t('moderation.noSuspensionsMessage')}
        />
      }
    />
  );
};

export default SuspendedUserList;
