import NativePicker from 'expo-image-picker/build/ExponentImagePicker';
import { interruptedPicture, pickPicture } from '@/services/camera';

jest.mock('expo-image-picker/build/ExponentImagePicker', () => ({
  __esModule: true,
  default: {
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
  },
}));

const taken = { canceled: false, assets: [{ uri: 'file:///cache/stone.jpg' }] };

beforeEach(() => jest.resetAllMocks());

test('a denied camera is reported and never opened', async () => {
  NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickPicture('camera')).toBe('denied');
  expect(NativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the camera gives its picture, or none when cancelled', async () => {
  NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  NativePicker.launchCameraAsync
    .mockResolvedValueOnce(taken)
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPicture('camera')).toEqual({ uri: 'file:///cache/stone.jpg' });
  expect(await pickPicture('camera')).toEqual({ uri: null });
});

test('the library asks for no permission', async () => {
  NativePicker.launchImageLibraryAsync.mockResolvedValue(taken);
  expect(await pickPicture('library')).toEqual({ uri: 'file:///cache/stone.jpg' });
  expect(NativePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a picture survives Android closing the app behind the camera', async () => {
  NativePicker.getPendingResultAsync
    .mockResolvedValueOnce(taken)
    .mockResolvedValueOnce({ code: 'ERR', message: 'Failed' });
  expect(await interruptedPicture()).toBe('file:///cache/stone.jpg');
  expect(await interruptedPicture()).toBeNull();
});
