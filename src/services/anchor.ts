import type { View } from 'react-native';

/** The view that a popover points to on iPad and Mac. */
export type Anchor = View | null;
