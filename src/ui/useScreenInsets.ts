import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { useTheme } from './theme';

/** Returns the safe-area insets, less those that the tab bar or the sidebar already covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const { isWide } = useTheme();
  const isInsideTab = useContext(TabBarLayoutContext) !== undefined;
  return {
    ...insets,
    left: isWide ? 0 : insets.left,
    bottom: isInsideTab && !isWide ? 0 : insets.bottom,
  };
}
