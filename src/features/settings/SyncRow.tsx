import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Confirmation } from '../../stores/dialogActions';
import { useAppStore, useStoreContext } from '../../stores/storeContext';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { getSyncStatusText } from './syncStatusText';

const TURN_OFF: Confirmation = {
  title: 'Turn off sync?',
  message:
    'New entries will exist on this device only. What is already in iCloud stays there, and nothing is deleted.',
  confirmLabel: 'Turn Off',
};

// The account can have changed while sync was off, so turning it on always asks.
const TURN_ON: Confirmation = {
  title: 'Turn on sync?',
  message:
    'All entries on this device, with their secrets, will be uploaded to the iCloud account that is signed in now.',
  confirmLabel: 'Turn On',
};

export function SyncRow(): ReactNode {
  const { dialogs } = useStoreContext();
  const { colors } = useTheme();
  const sync = useAppStore('sync', (state) => state);
  const { status, detail, color } = getSyncStatusText(sync);

  async function changeSync(isEnabled: boolean): Promise<void> {
    if (await dialogs.askConfirmation(isEnabled ? TURN_ON : TURN_OFF)) {
      await dialogs.reportFailure(sync.setSyncEnabled(isEnabled), 'Couldn’t change Sync');
    }
  }

  return (
    <SwitchRow
      label="Sync"
      tile={{ icon: Cloud, color: 'sky' }}
      isOn={sync.isEnabled}
      onChange={changeSync}
      detail={
        <>
          <View style={styles.status}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="secondaryText" style={styles.statusText}>
              {status}
            </Text>
          </View>
          {detail !== undefined && (
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusText: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
