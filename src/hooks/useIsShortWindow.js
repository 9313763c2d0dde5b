import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 740;

/** Whether decoration must shrink so that the screen's main action is visible without scrolling. */
export function useIsShortWindow() {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}
