import { useWindowDimensions } from 'react-native';
import { WIDE_SCREEN } from '@/constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_SCREEN;
}
