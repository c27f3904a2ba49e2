import { useNavigation } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { useCloseOnBack } from '../../src/hooks/useCloseOnBack';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));

test.each([
  { isOpen: true, isFocused: true, expectedCallCount: 1 },
  { isOpen: false, isFocused: true, expectedCallCount: 0 },
  { isOpen: true, isFocused: false, expectedCallCount: 0 },
])(
  'with isOpen $isOpen and isFocused $isFocused, Back calls onClose $expectedCallCount times',
  ({ isOpen, isFocused, expectedCallCount }) => {
    const onClose = jest.fn();
    jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    useNavigation.mockReturnValue({ isFocused: () => isFocused });
    renderHook(() => useCloseOnBack(isOpen, onClose));

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);
