import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { Tone } from './IconBadge';
import { Text } from './Text';
import { useTheme } from './theme';
import { CONTROL_RADIUS, getRoundedStyle } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  title: string;
  hint?: string;
  icon?: LucideIcon;
  /** The buttons that resolve the notice. */
  children?: ReactNode;
}

/** A tinted box with a status, warning or error. */
export function Notice({
  tone,
  title,
  hint,
  icon = CircleAlert,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={20} />
      <View style={styles.texts}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {hint !== undefined && <Text variant="callout">{hint}</Text>}
        {children !== undefined && <View style={styles.buttons}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...getRoundedStyle(CONTROL_RADIUS), flexDirection: 'row', gap: 10, padding: 14 },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', marginTop: 8 },
});
