import { useWindowDimensions } from 'react-native';

/** Below this window height, the full overview leaves no room for a record. */
const MIN_FULL_HEIGHT = 720;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}
