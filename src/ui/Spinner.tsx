import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

/** A decorative spinner; the text beside it says what is in progress. */
export function Spinner({ color = 'secondaryText' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
