import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../types/navigation';

/** The root stack's navigation object, for components inside a screen. */
export const useAppNavigation =
  (): NativeStackNavigationProp<RootStackParamList> => useNavigation();
