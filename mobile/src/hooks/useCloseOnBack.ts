import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isOpen` and the screen is focused, Android's Back calls `onClose` instead of navigating. */
export const useCloseOnBack = (isOpen: boolean, onClose: () => void): void => {
  // `useIsFocused` would render the whole screen on each change of focus.
  const navigation = useNavigation();
  const isActive = isOpen && Platform.OS === 'android';
  const handleBackPress = useEffectEvent((): boolean => {
    if (!navigation.isFocused()) {
      return false;
    }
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
