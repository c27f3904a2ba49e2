import type { Notification } from '@fullspin/contract/notifications';
import { useEffect, useEffectEvent } from 'react';

import { selectLatestNotification } from '../redux/chat/chatSlice';
import { useAppNavigation } from './useAppNavigation';
import { useAppSelector } from './useAppStore';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

/** Shows each incoming notification, unless it is for a thread that is on screen. */
export const useNotificationBanner = (): void => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const latestNotification = useAppSelector(selectLatestNotification);

  const openNotification = (notification: Notification): void => {
    switch (notification.type) {
      case 'message':
        return navigation.push('Chat', { threadId: notification.threadId });
      case 'follower':
        return navigation.push('User', { userId: notification.actor.id });
      case 'followRequest':
        return navigation.navigate('FollowRequests');
      case 'like':
        return navigation.push('Album', { albumId: notification.albumId });
    }
  };

  const isThreadOnScreen = (threadId: string): boolean => {
    const { routes, index } = navigation.getState();
    const { name, params = {} } = routes[index] ?? {};
    return (
      name === 'Conversations' ||
      ('threadId' in params && params.threadId === threadId)
    );
  };

  const showBanner = useEffectEvent((notification: Notification) => {
    if (
      notification.type !== 'message' ||
      !isThreadOnScreen(notification.threadId)
    ) {
      showToast(
        t(`notifications.${notification.type}`, {
          handle: notification.actor.handle,
        }),
        {
          label: t('notifications.open'),
          onPress: () => openNotification(notification),
        },
        'top',
      );
    }
  });

  useEffect(() => {
    if (latestNotification) {
      showBanner(latestNotification);
    }
  }, [latestNotification]);
};
