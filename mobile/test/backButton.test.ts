import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useBackButton } from '@/hooks/useBackButton';

const mockLeaveApp = jest.fn();
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);
jest.mock('react-native/Libraries/NativeModules/specs/NativeDeviceEventManager', () => ({
  __esModule: true,
  default: { invokeDefaultBackPressHandler: () => mockLeaveApp() },
}));

test('Android’s back button closes what is open on the screen in front, and otherwise leaves', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const close = jest.fn();
  const pressBack = () => {
    DeviceEventEmitter.emit('hardwareBackPress');
    return { closed: close.mock.calls.length, left: mockLeaveApp.mock.calls.length };
  };
  useIsFocused.mockReturnValue(true);
  const { rerender } = renderHook(useBackButton, { initialProps: close });
  expect(pressBack()).toEqual({ closed: 1, left: 0 });

  rerender(null);
  expect(pressBack()).toEqual({ closed: 1, left: 1 });

  useIsFocused.mockReturnValue(false);
  rerender(close);
  expect(pressBack()).toEqual({ closed: 1, left: 2 });
});
