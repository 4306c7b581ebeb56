import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 360;

/** True on a small phone, or with enlarged text, where a row has no room for optional content. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
