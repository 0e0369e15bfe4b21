import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';

export interface MessageProps {
  illustration: ReactNode;
  title: string;
  /** A line break is dropped at the accessibility text sizes, where lines wrap elsewhere. */
  message: string;
}

/** A centered illustration, heading and explanation. */
export function Message({ illustration, title, message }: MessageProps): ReactNode {
  const { isLargeText, isShort } = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={isShort ? styles.shortIllustration : styles.illustration}>
        {illustration}
      </View>
      <Text variant={isShort ? 'subheading' : 'heading'} role="heading" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {isLargeText ? message.replaceAll('\n', ' ') : message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: 8 },
  illustration: { alignItems: 'center', marginBottom: 18 },
  shortIllustration: { alignItems: 'center', marginBottom: 8 },
});
