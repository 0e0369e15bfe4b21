import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Message, type MessageProps } from './Message';
import { ScrollScreen } from './ScrollScreen';
import { useTheme } from './theme';

const MAX_CONTENT_WIDTH = 400;

interface MessageScreenProps extends MessageProps {
  /** Under a header the buttons follow the message; otherwise they are at the bottom of a phone. */
  hasHeader?: boolean;
  children?: ReactNode;
}

/** A screen with one centered message and, as `children`, the buttons that resolve it. */
export function MessageScreen({
  hasHeader = false,
  children,
  ...message
}: MessageScreenProps): ReactNode {
  const { isWide } = useTheme();
  const hasBottomButtons = !hasHeader && !isWide;
  return (
    <ScrollScreen hasHeader={hasHeader} contentStyle={styles.content}>
      <View style={styles.spacer} />
      <Message {...message} />
      {hasBottomButtons && <View style={styles.spacer} />}
      <View style={styles.buttons}>{children}</View>
      {!hasBottomButtons && <View style={styles.tallSpacer} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_CONTENT_WIDTH, gap: 0 },
  spacer: { flexGrow: 2 },
  tallSpacer: { flexGrow: 3 },
  buttons: { gap: 10, marginTop: 24, paddingHorizontal: 8 },
});
