import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge } from '../../ui/IconBadge';
import { Ring } from '../../ui/Ring';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { CARD_RADIUS, getRoundedStyle } from '../../ui/tokens';

/** A stack of cards, the front one with a masked code. */
export function EmptyIllustration(): ReactNode {
  const styles = useStyles();
  const { colors, isShort } = useTheme();
  const digitGroup = (
    <View style={styles.digits}>
      <View style={styles.digit} />
      <View style={styles.digit} />
      <View style={styles.digit} />
    </View>
  );

  return (
    <>
      {!isShort && <View style={[styles.stackedCard, styles.backCard]} />}
      {!isShort && <View style={[styles.stackedCard, styles.middleCard]} />}
      <View style={styles.frontCard}>
        <IconBadge icon={KeyRound} size={40} />
        <View style={styles.code}>
          {digitGroup}
          {digitGroup}
        </View>
        <Ring fraction={0.72} color={colors.accent} size={33} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stackedCard: {
    height: 40,
    marginBottom: -24,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  backCard: { width: 208, opacity: 0.4 },
  middleCard: { width: 234, opacity: 0.7 },
  frontCard: {
    ...getRoundedStyle(CARD_RADIUS),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 260,
    padding: 16,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 24px rgba(11, 12, 16, 0.1)',
  },
  code: { flexDirection: 'row', gap: 16 },
  digits: { flexDirection: 'row', gap: 7 },
  digit: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));
