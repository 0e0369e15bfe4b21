import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface SectionProps {
  title?: string;
  footer?: string;
  /** The rows have icon tiles, so the separators start after them. */
  hasIcons?: boolean;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function Section({ title, footer, hasIcons = false, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="caption" color="secondaryText" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={index}>
            {index > 0 && <View style={[styles.separator, hasIcons && styles.iconSeparator]} />}
            {row}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 8 },
  title: { paddingHorizontal: 16, fontWeight: '500' },
  footer: { paddingHorizontal: 16 },
  separator: { height: 1, marginLeft: 16, backgroundColor: colors.separator },
  iconSeparator: { marginLeft: 59 },
}));
