import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore, useStoreContext } from '../../stores/storeContext';
import { Row } from '../../ui/Row';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { Spinner } from '../../ui/Spinner';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useOpenExport } from '../export/useOpenExport';
import { usePurchaseActions } from '../paywall/usePurchaseActions';
import { useStackNavigation } from '../routes';
import { PurchaseCard } from './PurchaseCard';
import { SyncRow } from './SyncRow';

export function SettingsScreen(): ReactNode {
  const { dialogs } = useStoreContext();
  const navigation = useStackNavigation();
  const { autoCopy, setAutoCopy } = useAppStore('settings', (state) => state);
  const deletedCount = useAppStore('entries', ({ deletedEntries }) => deletedEntries.length);
  const isRestoring = useAppStore('purchase', ({ activity }) => activity === 'restoring');
  const { restorePurchase } = usePurchaseActions();
  const openExport = useOpenExport();

  return (
    <ScrollScreen hasHeader={false}>
      <Text variant="title" role="heading" style={styles.title}>
        Settings
      </Text>
      <PurchaseCard />
      <Section hasIcons footer="Codes reach your other devices only when iCloud Keychain is on.">
        <SwitchRow
          label="Auto-copy"
          tile={{ icon: Copy, color: 'blue' }}
          isOn={autoCopy}
          onChange={(isOn) => dialogs.reportFailure(setAutoCopy(isOn), 'Couldn’t change Auto-copy')}
        />
        <SyncRow />
      </Section>
      <Section hasIcons>
        <Row
          label="Export CSV"
          tile={{ icon: Share, color: 'green' }}
          hasChevron
          onPress={openExport}
        />
        <Row
          label="Recently Deleted"
          tile={{ icon: Trash, color: 'gray' }}
          value={deletedCount > 0 ? deletedCount.toLocaleString() : undefined}
          hasChevron
          onPress={() => navigation.navigate('DeletedEntries')}
        />
        <Row
          label="Restore purchase"
          tile={{ icon: RotateCcw, color: 'purple' }}
          accessory={isRestoring && <Spinner />}
          isDisabled={isRestoring}
          onPress={restorePurchase}
        />
      </Section>
      <Section
        hasIcons
        footer="No data is collected. There is no account, no analytics and no tracking."
      >
        <Row
          label="Codes not working?"
          tile={{ icon: Clock, color: 'orange' }}
          hasChevron
          onPress={() => navigation.navigate('WrongCode')}
        />
        <Row
          label="About"
          tile={{ icon: Info, color: 'gray' }}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ title: { paddingLeft: 4, paddingTop: 2 } });
