import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme';
import { CARD_RADIUS, getRoundedStyle } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { ...getRoundedStyle(CARD_RADIUS), backgroundColor: colors.surface, overflow: 'hidden' },
}));
