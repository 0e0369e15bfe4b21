import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../services/services';
import { StoreContext } from '../stores/storeContext';
import { ThemeProvider } from '../ui/ThemeProvider';
import { createStores } from './createStores';
import { LockGate } from './LockGate';

export function App({ services }: { services: Services }): ReactNode {
  const [context] = useState(() => createStores(services));

  useEffect(() => context.stores.lock.getState().observeLifecycle(), [context]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StoreContext value={context}>
          <ThemeProvider display={services.display}>
            <LockGate />
          </ThemeProvider>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
