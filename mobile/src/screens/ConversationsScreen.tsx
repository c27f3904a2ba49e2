import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import Button from '../components/Button';
import ThreadRow from '../components/chat/ThreadRow';
import EmptyState from '../components/EmptyState';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import { useAppSelector } from '../hooks/useAppStore';
import { usePagedResource } from '../hooks/usePagedResource';
import { useTranslation } from '../hooks/useTranslation';
import { chatApi } from '../redux/api/chat';
import { selectUserId } from '../redux/session';
import type { StackScreenProps } from '../types/navigation';

const ConversationsScreen = ({
  navigation,
}: StackScreenProps<'Conversations'>): ReactElement => {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const threads = usePagedResource(chatApi.endpoints.getThreads, undefined);

  return (
    <Screen title={t('chat.title')}>
      <PagedList
        resource={threads}
        items={threads.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        emptyState={
          <EmptyState
            icon={Send}
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
          >
            {userId !== null && (
              <Button
                label={t('chat.seeFollowing')}
                variant="secondary"
                onPress={() =>
                  navigation.navigate('Follows', {
                    userId,
                    direction: 'following',
                  })
                }
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ConversationsScreen;
