import type { Page } from '@fullspin/contract/pages';
import type { SuggestedUser } from '@fullspin/contract/users';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '../../hooks/useResource';
import { useTranslation } from '../../hooks/useTranslation';
import EmptyState from '../EmptyState';
import FindPeopleButton from '../follows/FindPeopleButton';
import FollowButton from '../follows/FollowButton';
import MemberRow from '../MemberRow';
import ResourceFallback from '../ResourceFallback';
import SectionTitle from '../SectionTitle';
import { useSuggestionReason } from './useSuggestionReason';

interface Props {
  suggestions: Resource<Page<SuggestedUser>>;
  /** Shown between the prompt and the suggestions. */
  children: ReactNode;
}

const EmptyFeed = ({ suggestions, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const users = suggestions.data?.items;
  const getReason = useSuggestionReason();

  return (
    <>
      <EmptyState
        icon={UserPlus}
        title={t('feed.emptyTitle')}
        message={t('feed.emptyMessage')}
      >
        {users?.length === 0 && <FindPeopleButton />}
      </EmptyState>
      {children}
      {users?.length !== 0 && <SectionTitle title={t('feed.suggestions')} />}
      {!users && <ResourceFallback resource={suggestions} />}
      {users?.map(user => (
        <MemberRow
          key={user.id}
          user={user}
          subtitle={getReason(user)}
          trailing={<FollowButton user={user} />}
        />
      ))}
    </>
  );
};

export default EmptyFeed;
