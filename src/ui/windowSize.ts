import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;
const NARROW_WINDOW_WIDTH = 360;

/** True on small phones, where decoration gives way to the controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

/** True on the narrowest phones, where a row has no space for optional parts. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
