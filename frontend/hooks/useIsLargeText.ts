import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 280;

/** True when the window, scaled to the text size, is under `minWidth`, so content must stack. */
export function useIsLargeText(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
