import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { t } from '../locales/i18n';
import { selectIsSuspended, selectProfile } from '../redux/session';
import { useAppStore } from './useAppStore';
import { useToast } from './useToast';

type RequireMember = (
  action: () => void,
  options?: { allowSuspended?: boolean },
) => void;

let actionAfterSignIn: (() => void) | undefined;

/**
 * Returns the guard for write actions. A member's action runs at once, a guest's
 * runs after sign-in, and a suspended member is told why it does not run.
 */
export const useRequireMember = (): RequireMember => {
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useToast();

  return useCallback<RequireMember>(
    (action, { allowSuspended = false } = {}) => {
      const runAction = (): void => {
        if (selectIsSuspended(store.getState()) && !allowSuspended) {
          showToast(t('errors.account_suspended'));
        } else {
          action();
        }
      };
      if (selectProfile(store.getState())) {
        runAction();
      } else {
        actionAfterSignIn = runAction;
        navigation.navigate('Welcome');
      }
    },
    [navigation, showToast, store],
  );
};

/** When the sign-in flow unmounts, runs the guest's pending action if they signed in, and drops it otherwise. */
export const useActionAfterSignIn = (): void => {
  const store = useAppStore();
  useEffect(
    () => () => {
      const action = actionAfterSignIn;
      actionAfterSignIn = undefined;
      if (selectProfile(store.getState())) {
        action?.();
      }
    },
    [store],
  );
};
