import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Cloud from 'lucide-react-native/icons/cloud';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DialogMessage } from '../../stores/dialogActions';
import { useAppStore } from '../../stores/storeContext';
import { AppIcon } from '../../ui/AppIcon';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FeatureRow } from '../../ui/FeatureRow';
import { formatEntryCount } from '../../ui/format';
import { Message } from '../../ui/Message';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { useTheme } from '../../ui/theme';
import { useOpenExport } from '../export/useOpenExport';
import { AWAITING_APPROVAL_MESSAGE, STORE_UNAVAILABLE_MESSAGE } from './purchaseText';
import { usePurchaseActions } from './usePurchaseActions';

function getExplanation(entryCount: number, hasDraft: boolean): string {
  if (hasDraft) return 'Pay once to save the entry you were adding and see your codes again.';
  if (entryCount === 0) return 'Pay once to keep using Authenticator.';
  if (entryCount === 1) return 'Your entry is safe.\nPay once to see its codes again.';
  return `Your ${formatEntryCount(entryCount)} are safe.\nPay once to see their codes again.`;
}

export function PaywallScreen(): ReactNode {
  const { isLargeText, isShort, isWide } = useTheme();
  const entryCount = useAppStore('entries', ({ entries }) => entries.length);
  const hasDraft = useAppStore('draft', ({ draft }) => draft !== null);
  // If the screen scrolls, the buttons come before the benefits, where they are seen.
  const areButtonsFirst = isShort || isLargeText;

  return (
    <ScrollScreen hasHeader={false} contentStyle={styles.content}>
      <View style={styles.spacer} />
      <Message
        illustration={<AppIcon size={isShort ? 64 : 88} hasGlow />}
        title="Your trial has ended"
        message={getExplanation(entryCount, hasDraft)}
      />
      {areButtonsFirst && <PaywallButtons />}
      <Card style={styles.benefits}>
        <FeatureRow
          icon={InfinityIcon}
          title="Unlimited entries"
          description="For every account you have"
        />
        <FeatureRow
          icon={Cloud}
          title="iPhone, iPad and Mac"
          description="In sync through your own iCloud"
        />
        <FeatureRow
          icon={BadgeCheck}
          title="No subscription"
          description="One price, and it is yours"
        />
      </Card>
      {!isWide && <View style={styles.spacer} />}
      {!areButtonsFirst && <PaywallButtons />}
      {isWide && <View style={styles.spacer} />}
    </ScrollScreen>
  );
}

function PaywallButtons(): ReactNode {
  const { activity, price, priceStatus, loadPrice } = useAppStore('purchase', (state) => state);
  const [outcomeMessage, setOutcomeMessage] = useState<DialogMessage | null>(null);
  const { buyUnlock, restorePurchase } = usePurchaseActions(setOutcomeMessage);
  const openExport = useOpenExport();
  const isStoreBusy = activity === 'purchasing' || activity === 'restoring';
  const approvalMessage = activity === 'awaitingApproval' ? AWAITING_APPROVAL_MESSAGE : null;
  const priceMessage = priceStatus === 'unavailable' ? STORE_UNAVAILABLE_MESSAGE : null;
  const message = outcomeMessage ?? approvalMessage ?? priceMessage;

  useEffect(() => void loadPrice(), [loadPrice]);

  function runStoreAction(action: () => Promise<void>): Promise<void> {
    setOutcomeMessage(null);
    return action();
  }

  return (
    <View style={styles.buttons}>
      {message && !isStoreBusy && (
        <Notice
          tone={message === AWAITING_APPROVAL_MESSAGE ? 'accent' : 'warning'}
          title={message.title}
          hint={message.message}
        />
      )}
      <Button
        label={price === null ? 'Buy once' : `Buy once · ${price}`}
        isBusy={activity === 'purchasing' || priceStatus === 'loading'}
        isDisabled={activity === 'restoring'}
        onPress={() => runStoreAction(buyUnlock)}
      />
      <View style={styles.links}>
        <Button
          label="Restore"
          variant="plain"
          isBusy={activity === 'restoring'}
          isDisabled={activity === 'purchasing'}
          onPress={() => runStoreAction(restorePurchase)}
        />
        <Button label="Export CSV" variant="plain" onPress={openExport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, gap: 0 },
  spacer: { flexGrow: 1, minHeight: 8 },
  benefits: { gap: 14, marginTop: 20, padding: 16 },
  buttons: { gap: 8, marginTop: 16 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
