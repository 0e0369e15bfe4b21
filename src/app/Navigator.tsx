import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { AddEntryScreen } from '../features/addEntry/AddEntryScreen';
import { DeletedEntriesScreen } from '../features/deletedEntries/DeletedEntriesScreen';
import { EditEntryScreen } from '../features/entryDetail/EditEntryScreen';
import { EntryDetailScreen } from '../features/entryDetail/EntryDetailScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import type { StackRoutes } from '../features/routes';
import { AboutScreen } from '../features/settings/AboutScreen';
import { WrongCodeScreen } from '../features/settings/WrongCodeScreen';
import { selectHasAccess } from '../stores/entitlementStore';
import { useAppStore } from '../stores/storeContext';
import { useTheme } from '../ui/theme';
import { StackLayout } from './StackLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.danger,
      },
    };
  }, [colors, isDark]);
}

export function Navigator(): ReactNode {
  const navigationTheme = useNavigationTheme();
  const { colors, isReduceMotionEnabled } = useTheme();
  const hasAccess = useAppStore('entitlement', selectHasAccess);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        layout={(props) => <StackLayout {...props} />}
        screenOptions={{
          animation: isReduceMotionEnabled ? 'none' : 'default',
          headerShadowVisible: false,
          headerTintColor: colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '600' },
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {/* Without access these routes do not exist, and the open ones close. */}
        {hasAccess && (
          <>
            <Stack.Screen
              name="EntryDetail"
              component={EntryDetailScreen}
              options={{ title: 'Details', headerBackTitle: 'Codes' }}
            />
            <Stack.Screen
              name="AddEntry"
              component={AddEntryScreen}
              options={{ title: 'Add Entry', presentation: 'modal' }}
            />
            <Stack.Screen
              name="EditEntry"
              component={EditEntryScreen}
              options={{ title: 'Edit Entry', presentation: 'modal' }}
            />
          </>
        )}
        <Stack.Screen
          name="Export"
          component={ExportScreen}
          options={{ title: 'Export', presentation: 'modal' }}
        />
        <Stack.Screen
          name="DeletedEntries"
          component={DeletedEntriesScreen}
          options={{ title: 'Recently Deleted', headerBackTitle: 'Settings' }}
        />
        <Stack.Screen
          name="WrongCode"
          component={WrongCodeScreen}
          options={{ title: 'Codes not working?', headerBackTitle: 'Back' }}
        />
        <Stack.Screen
          name="About"
          component={AboutScreen}
          options={{ title: 'About', headerBackTitle: 'Settings' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
