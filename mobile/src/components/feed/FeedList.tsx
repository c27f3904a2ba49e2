import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';

import { usePagedResource } from '../../hooks/usePagedResource';
import { useResource } from '../../hooks/useResource';
import { feedApi } from '../../redux/api/feed';
import PagedList from '../PagedList';
import ActivityCard from './ActivityCard';
import CommonFriends from './CommonFriends';
import EmptyFeed from './EmptyFeed';

const { getFeed, getCommonFriends, getSuggestedUsers } = feedApi.endpoints;

const FeedList = (): ReactElement => {
  const feed = usePagedResource(getFeed, undefined);
  const commonFriends = useResource(getCommonFriends, undefined);
  const isEmpty = feed.data?.length === 0;
  const suggestions = useResource(
    getSuggestedUsers,
    isEmpty ? undefined : skipToken,
  );

  const refetchAll = (): Promise<unknown> =>
    Promise.all([
      feed.refetch(),
      commonFriends.refetch(),
      suggestions.refetch(),
    ]);
  const commonFriendsCard = (
    <CommonFriends users={commonFriends.data?.items ?? []} />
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
          {index === 0 && commonFriendsCard}
        </>
      )}
      emptyState={
        <EmptyFeed suggestions={suggestions}>{commonFriendsCard}</EmptyFeed>
      }
    />
  );
};

export default FeedList;
