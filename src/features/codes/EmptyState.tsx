import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TRIAL_DAYS } from '../../core/trial';
import { useAppStore } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { MessageScreen } from '../../ui/MessageScreen';
import { Text } from '../../ui/Text';
import { formatDaysLeft } from '../../ui/format';
import { EmptyIllustration } from './EmptyIllustration';

export function EmptyState(): ReactNode {
  const openDraft = useAppStore('draft', (state) => state.openDraft);
  const isCheckingCloud = useAppStore('sync', (state) => state.isFirstFetchPending);

  return (
    <MessageScreen
      hasHeader
      illustration={<EmptyIllustration />}
      title={isCheckingCloud ? 'Checking iCloud…' : 'No entries yet'}
      message={
        isCheckingCloud
          ? 'Entries from your other devices will appear here. You can add one now.'
          : 'Turn on two-step verification on a website, then scan the QR code it shows.'
      }
    >
      <Button label="Scan QR code" icon={ScanLine} onPress={() => openDraft('scan')} />
      <Button
        label="Enter secret"
        variant="secondary"
        icon={Keyboard}
        onPress={() => openDraft('manual')}
      />
      <TrialTerms />
    </MessageScreen>
  );
}

function TrialTerms(): ReactNode {
  const { access, daysLeft } = useAppStore('entitlement', (state) => state);
  const price = useAppStore('purchase', (state) => state.price);
  if (access !== 'trial') return null;

  const remainder = daysLeft < TRIAL_DAYS ? ` (${formatDaysLeft(daysLeft)})` : '';
  const purchase = price === null ? 'a one-time purchase' : `a one-time purchase of ${price}`;
  return (
    <Text variant="caption" color="secondaryText" isCentered style={styles.terms}>
      {`Free for ${TRIAL_DAYS} days${remainder}. After that, codes need ${purchase}. Export is always free.`}
    </Text>
  );
}

const styles = StyleSheet.create({ terms: { marginTop: 8, paddingHorizontal: 12 } });
