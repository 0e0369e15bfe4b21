import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationHelpers,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StackRoutes, TabName } from '../features/routes';
import { useKeyCommand } from '../features/useKeyCommand';
import { selectHasAccess } from '../stores/entitlementStore';
import { useAppStore, useStoreContext } from '../stores/storeContext';
import { useTheme } from '../ui/theme';
import { Toast } from '../ui/Toast';
import { Sidebar } from './Sidebar';
import { TAB_BAR_HEIGHT } from './tabItems';

interface StackLayoutProps {
  state: StackNavigationState<StackRoutes>;
  navigation: NavigationHelpers<ParamListBase>;
  children: ReactNode;
}

/** Surrounds every screen with the sidebar and the toast, and handles app-wide navigation. */
export function StackLayout({ state, navigation, children }: StackLayoutProps): ReactNode {
  const { stores } = useStoreContext();
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const hasAccess = useAppStore('entitlement', selectHasAccess);
  const hasDraft = useAppStore('draft', ({ draft }) => draft !== null);
  const toastMessage = useAppStore('toast', ({ message }) => message);
  const [tabsRoute] = state.routes;
  const selectedTab = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Codes';
  const hasTabBar = !isWide && state.index === 0;

  function showTab(tabName: TabName): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName }));
  }

  const canAddEntry = state.routeNames.includes('AddEntry');
  useEffect(() => {
    if (!hasDraft) return;
    if (canAddEntry) navigation.navigate('AddEntry');
    // The Paywall says that the draft is waiting.
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Codes' }));
  }, [hasDraft, canAddEntry, navigation]);

  useKeyCommand('settings', () => showTab('Settings'));
  useKeyCommand('lock', () => stores.lock.getState().lock());
  useKeyCommand('addEntry', () => {
    if (hasAccess) stores.draft.getState().openDraft();
    else showTab('Codes');
  });

  return (
    <View style={styles.root}>
      {isWide && <Sidebar selectedTab={selectedTab} onSelect={showTab} />}
      <View style={styles.content}>
        {children}
        <Toast
          message={toastMessage}
          bottomInset={insets.bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
