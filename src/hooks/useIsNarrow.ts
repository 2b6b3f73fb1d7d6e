import { useWindowDimensions } from 'react-native';

/** The width, at a font scale of 1, at which "Commemorative" fits half a row. */
const MIN_REGULAR_WIDTH = 360;

/** Whether the screen is narrow for the user's text size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
