import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodesScreen } from '../features/codes/CodesScreen';
import { PaywallScreen } from '../features/paywall/PaywallScreen';
import type { TabRoutes } from '../features/routes';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useAppStore } from '../stores/storeContext';
import { useTheme } from '../ui/theme';
import { TAB_ICONS, TAB_BAR_HEIGHT } from './tabItems';

const Tab = createBottomTabNavigator<TabRoutes>();

function CodesTab(): ReactNode {
  const isExpired = useAppStore('entitlement', ({ access }) => access === 'expired');
  return isExpired ? <PaywallScreen /> : <CodesScreen />;
}

export function Tabs(): ReactNode {
  const { colors, isWide } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      // In a wide window the sidebar of StackLayout replaces the tab bar.
      tabBar={isWide ? () => null : undefined}
      screenOptions={({ route }) => {
        const Icon = TAB_ICONS[route.name];
        return {
          headerShown: false,
          tabBarAccessibilityLabel: route.name,
          tabBarIcon: ({ color }) => <Icon color={color} size={25} />,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
          tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
        };
      }}
    >
      <Tab.Screen name="Codes" component={CodesTab} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
