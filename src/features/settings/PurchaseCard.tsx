import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../stores/storeContext';
import { AppIcon } from '../../ui/AppIcon';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { BuyButton } from '../paywall/BuyButton';
import { formatDaysLeft } from '../../ui/format';
import { AWAITING_APPROVAL_MESSAGE } from '../paywall/purchaseText';

/** Below this content width, in points, the card has no room for the icon. */
const MIN_ICON_WIDTH = 370;

export function PurchaseCard(): ReactNode {
  const { contentWidth, fontScale, isLargeText } = useTheme();
  const { access, daysLeft } = useAppStore('entitlement', (state) => state);
  const { activity, price } = useAppStore('purchase', (state) => state);
  if (access === 'loading' || access === 'failed') return null;

  const titles = {
    trial: `${formatDaysLeft(daysLeft)} in trial`,
    expired: 'Trial ended',
    purchased: 'Unlocked',
  };
  const offer = price === null ? 'No subscription' : `${price}, no subscription`;
  const unpurchasedCaption =
    activity === 'awaitingApproval' ? AWAITING_APPROVAL_MESSAGE.title : offer;
  const isPurchased = access === 'purchased';

  return (
    <Card style={[styles.card, isLargeText && styles.stackedCard]}>
      {(isPurchased || contentWidth >= MIN_ICON_WIDTH * fontScale) && <AppIcon size={48} />}
      <View style={!isLargeText && styles.texts}>
        <Text variant="headline">{titles[access]}</Text>
        <Text variant="caption" color="secondaryText">
          {isPurchased ? 'Yours for good. Thank you.' : unpurchasedCaption}
        </Text>
      </View>
      {!isPurchased && <BuyButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  stackedCard: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flex: 1 },
});
