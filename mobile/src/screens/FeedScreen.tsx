import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import ConversationsButton from '../components/chat/ConversationsButton';
import FeedList from '../components/feed/FeedList';
import GuestPrompt from '../components/GuestPrompt';
import LogPickerButton from '../components/log/LogPickerButton';
import Screen from '../components/Screen';
import { useAppSelector } from '../hooks/useAppStore';
import { useOwnProfilePrefetch } from '../hooks/useOwnProfilePrefetch';
import { useTranslation } from '../hooks/useTranslation';
import { selectIsMember } from '../redux/session';

const FeedScreen = (): ReactElement => {
  const { t } = useTranslation();
  const isMember = useAppSelector(selectIsMember);
  useOwnProfilePrefetch();

  return (
    <Screen
      title={t('common.appName')}
      titleVariant="headerWordmark"
      left={<LogPickerButton />}
      right={<ConversationsButton />}
    >
      {isMember ? (
        <FeedList />
      ) : (
        <GuestPrompt
          icon={Users}
          title={t('feed.guestTitle')}
          message={t('feed.guestMessage')}
        />
      )}
    </Screen>
  );
};

export default FeedScreen;
