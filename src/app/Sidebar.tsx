import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabName } from '../features/routes';
import { AppIcon } from '../ui/AppIcon';
import { Text } from '../ui/Text';
import { createThemedStyles, useTheme } from '../ui/theme';
import { getRoundedStyle, SIDEBAR_WIDTH } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { TAB_ICONS, TAB_NAMES } from './tabItems';

/** The sidebar has a fixed width, which limits its text size. */
const MAX_FONT_SCALE = 1.35;

interface SidebarProps {
  selectedTab: string;
  onSelect: (tabName: TabName) => void;
}

export function Sidebar({ selectedTab, onSelect }: SidebarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.sidebar, { paddingTop: insets.top, paddingLeft: insets.left }]}>
      <View style={styles.header}>
        <AppIcon size={30} />
        <Text variant="headline" maxFontScale={MAX_FONT_SCALE} numberOfLines={1}>
          Authenticator
        </Text>
      </View>
      <View style={styles.items}>
        {TAB_NAMES.map((tabName) => {
          const Icon = TAB_ICONS[tabName];
          const isSelected = tabName === selectedTab;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={tabName}
              label={tabName}
              accessibilityState={{ selected: isSelected }}
              feedback="fill"
              style={[styles.item, isSelected && styles.selectedItem]}
              onPress={() => onSelect(tabName)}
            >
              <Icon color={colors[color]} size={21} />
              <Text color={color} maxFontScale={MAX_FONT_SCALE}>
                {tabName}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: {
    boxSizing: 'content-box',
    width: SIDEBAR_WIDTH,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, height: 64, paddingLeft: 22 },
  items: { gap: 2, paddingHorizontal: 14, paddingTop: 4 },
  item: {
    ...getRoundedStyle(12),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 44,
    paddingHorizontal: 12,
  },
  selectedItem: { backgroundColor: colors.accentTint },
}));
