import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH = 280;
const MIN_WIDTH_FOR_ICON = 220;

/** True when the window, scaled to the text size, is under `minWidth`, so content must stack. */
export function useIsLargeText(minWidth = DEFAULT_MIN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** False at the largest text sizes, where a decorative icon would make words break in the middle. */
export function useHasRoomForIcon(): boolean {
  return !useIsLargeText(MIN_WIDTH_FOR_ICON);
}
