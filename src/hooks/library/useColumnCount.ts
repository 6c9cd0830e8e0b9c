import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_WIDTH = 330;

/** Returns how many route cards fit side by side at the current text size. */
export function useColumnCount(): 1 | 2 {
  const { width, fontScale } = useWindowDimensions();
  return width >= 2 * MIN_COLUMN_WIDTH * Math.max(fontScale, 1) ? 2 : 1;
}
