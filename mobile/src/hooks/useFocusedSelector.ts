import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { RootState } from '../redux/types';
import { useAppStore } from './useAppStore';

/**
 * Like `useAppSelector`, but a change does not re-render a covered screen until it is focused,
 * so that a tap renders only the visible one. `selector` must be memoized.
 */
export const useFocusedSelector = <Value>(
  selector: (state: RootState) => Value,
): Value => {
  const navigation = useNavigation();
  const store = useAppStore();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
};
