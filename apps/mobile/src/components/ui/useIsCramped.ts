import { useWindowDimensions } from 'react-native';

/** Below this width at ordinary text size, a long word no longer fits between a picture and a chevron. */
const NARROWEST_ROOMY_WIDTH = 280;

/** Whether the text is so large for this phone that decoration should be hidden to leave it room. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROOMY_WIDTH;
}
