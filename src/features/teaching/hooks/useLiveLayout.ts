import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLiveLayout, type LiveLayout } from '../liveLayout';

/** Returns the layout for the window's safe area, of which notices take `noticesHeight`. */
export function useLiveLayout(noticesHeight: number): LiveLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return getLiveLayout({ width, height: height - top - bottom, fontScale, noticesHeight });
}
