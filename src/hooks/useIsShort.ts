import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 480;
const ONE_BAR_WIDTH = 560;

/** A phone on its side, where every row of height counts. */
export const useIsShort = () => useWindowDimensions().height < SHORT_HEIGHT;

/** Whether the header and the state strip share a row. A split screen is short too, but has no room for that. */
export function useHasOneBar(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return useIsShort() && width / Math.max(1, fontScale) >= ONE_BAR_WIDTH;
}
