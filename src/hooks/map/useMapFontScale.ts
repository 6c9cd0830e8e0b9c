import { useWindowDimensions } from 'react-native';
import { MAX_MAP_FONT_SCALE } from '../../theme/typography';

/** Returns the multiple of its default size that MapText has. */
export function useMapFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_MAP_FONT_SCALE);
}
