import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, tabBar } from '../theme/tokens';

/** Where the floating tab bar sits, and the room that content leaves for it. */
export function useTabBarSpace(): { bottom: number; clearance: number } {
  const bottom = useSafeAreaInsets().bottom + tabBar.inset;
  return { bottom, clearance: bottom + tabBar.height + space.lg };
}
