import { useWindowDimensions } from 'react-native'

const MIN_TALL_WINDOW_HEIGHT = 700

/** True on a small phone, where headers and illustrations shrink to leave room for content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT
}
