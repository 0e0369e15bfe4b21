import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabName = 'Codes' | 'Settings';

export type TabRoutes = Record<TabName, undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddEntry: undefined;
  EntryDetail: { entryId: string };
  EditEntry: { entryId: string; field: 'name' | 'accountName' };
  Export: undefined;
  DeletedEntries: undefined;
  WrongCode: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
