import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PhotoField } from '@/components/photo/PhotoField';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: async () => null,
}));
jest.mock('@/components/photo/HeadstonePhoto', () => ({}));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/hooks/useLedger', () => ({ useCemetery: () => ({}) }));
jest.mock('@/hooks/useSync', () => ({}));
jest.mock('@/repositories/photoRepository', () => ({}));

test('with the camera denied, the form is told nothing and the user where to allow it', async () => {
  const onChange = jest.fn();
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <PhotoField value={null} onChange={onChange} />
    </QueryClientProvider>,
  );
  fireEvent.press(screen.getByText('Take headstone photo'));
  await screen.findByText(/Allow camera in Settings/, {}, { timeout: 10_000 });
  fireEvent.press(screen.getByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
}, 60_000);
