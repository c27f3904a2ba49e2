import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isOpen` and the screen is focused, Android's Back calls `onClose` instead of navigating. */
export const useCloseOnBack = (isOpen: boolean, onClose: () => void): void => {
  const isActive = useIsFocused() && isOpen && Platform.OS === 'android';
  const handleBackPress = useEffectEvent((): boolean => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, [isActive]);
};
