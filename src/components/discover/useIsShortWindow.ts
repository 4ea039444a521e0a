import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** In a short window the card's panel covers the lower part of the photo, so the layout is tighter. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
