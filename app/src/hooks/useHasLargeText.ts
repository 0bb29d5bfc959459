import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
