import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../utils/math';

const MIN_TABLET_WIDTH = 700;

/** Returns the width of the panel left of the map, or null when the panel is a bottom sheet. */
export function useSidePanelWidth(): number | null {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasSidePanel = width > height || width >= MIN_TABLET_WIDTH;
  return hasSidePanel ? insets.left + clamp(Math.round(width * 0.44), 320, 400) : null;
}
