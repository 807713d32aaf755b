import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH } from '@/constants/metrics';

/** True on a tablet or desktop, where the app is a column with space at each side. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width > MAX_COLUMN_WIDTH;
}
