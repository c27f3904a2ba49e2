import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useState } from 'react';

import { usePagedResource } from '../../hooks/usePagedResource';
import { useResource } from '../../hooks/useResource';
import { useTranslation } from '../../hooks/useTranslation';
import { feedApi } from '../../redux/api/feed';
import PagedList from '../PagedList';
import ActivityCard from './ActivityCard';
import EmptyFeed from './EmptyFeed';
import UserCarousel from './UserCarousel';
import { useSuggestionReason } from './useSuggestionReason';

const { getFeed, getCommonFriends, getSuggestedUsers } = feedApi.endpoints;

const FeedList = (): ReactElement => {
  const { t } = useTranslation();
  const getSuggestionReason = useSuggestionReason();
  const feed = usePagedResource(getFeed, undefined);
  const commonFriends = useResource(getCommonFriends, undefined);

  // The first follow fills an empty feed. The other suggestions stay on offer.
  const [wasEmpty, setWasEmpty] = useState(false);
  if (!wasEmpty && feed.data?.length === 0) {
    setWasEmpty(true);
  }
  const suggestions = useResource(
    getSuggestedUsers,
    wasEmpty ? undefined : skipToken,
  );

  const refetchAll = (): Promise<unknown> =>
    Promise.all([
      feed.refetch(),
      commonFriends.refetch(),
      suggestions.refetch(),
    ]);
  const commonFriendsCard = (
    <UserCarousel
      title={t('feed.commonFriends')}
      users={commonFriends.data?.items ?? []}
      getReason={user =>
        t('feed.commonFriendCount', { count: user.commonFriendCount })
      }
    />
  );
  const peopleCard = commonFriends.data?.items.length ? (
    commonFriendsCard
  ) : (
    <UserCarousel
      title={t('feed.suggestions')}
      users={suggestions.data?.items ?? []}
      getReason={getSuggestionReason}
    />
  );

  return (
    <PagedList
      resource={{ ...feed, refetch: refetchAll }}
      items={feed.data}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={({ item, index }) => (
        <>
          <ActivityCard item={item} />
          {index === 0 && peopleCard}
        </>
      )}
      emptyState={
        <EmptyFeed suggestions={suggestions}>{commonFriendsCard}</EmptyFeed>
      }
    />
  );
};

export default FeedList;
