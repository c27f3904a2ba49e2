import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useRegisterDeviceTokenMutation } from '../redux/api/notifications';
import { frameReceived } from '../redux/chat/chatSlice';
import { selectProfile } from '../redux/session';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useDevice } from './useDevice';

/** Registers an active member's device for push, if the device has a push gateway. */
export const usePushRegistration = (): void => {
  const dispatch = useAppDispatch();
  const { pushGateway } = useDevice();
  const isActiveMember = useAppSelector(
    state => selectProfile(state)?.status === 'active',
  );
  const [registerDeviceToken] = useRegisterDeviceTokenMutation();

  useEffect(() => {
    if (!pushGateway || !isActiveMember) {
      return;
    }
    pushGateway.register().then(
      token => registerDeviceToken({ token, platform: Platform.OS }),
      // The permission is optional, so a refusal needs no handling.
      () => {},
    );
    return pushGateway.onMessage(notification =>
      dispatch(frameReceived({ type: 'notification', notification })),
    );
  }, [dispatch, isActiveMember, pushGateway, registerDeviceToken]);
};
