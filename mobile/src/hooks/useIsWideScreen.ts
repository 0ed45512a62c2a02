import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

export function useIsWideScreen(): boolean {
  return useWindowDimensions().width >= sizes.wideScreenMinWidth;
}
