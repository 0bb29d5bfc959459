import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_WIDTH } from '@theme/layout';

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}
