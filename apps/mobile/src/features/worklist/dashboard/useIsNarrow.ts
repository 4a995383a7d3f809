import { useWindowDimensions } from 'react-native';

const WIDTH_FOR_ONE_LINE = 375;

/** Whether the phone is too narrow, at its text size, for the whole title bar or five tiles on a line. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < WIDTH_FOR_ONE_LINE;
}
