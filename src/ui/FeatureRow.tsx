import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useTheme } from './theme';

interface FeatureRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

/** An icon beside a title and its description. */
export function FeatureRow({ icon, title, description }: FeatureRowProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View accessible style={isLargeText ? styles.stackedRow : styles.row}>
      <IconBadge icon={icon} size={42} />
      <View style={!isLargeText && styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="callout" color="secondaryText">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  stackedRow: { gap: 8 },
  texts: { flex: 1 },
});
