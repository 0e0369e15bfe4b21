import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { TabName } from '../features/routes';

/** In points, without the safe-area inset. */
export const TAB_BAR_HEIGHT = 53;

export const TAB_NAMES: readonly TabName[] = ['Codes', 'Settings'];

export const TAB_ICONS: Record<TabName, LucideIcon> = { Codes: ShieldCheck, Settings };
