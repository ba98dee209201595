import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 290;

/** True if the text is so large for the screen that side-by-side content must be stacked. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
