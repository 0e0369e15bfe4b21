import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FORM_WIDTH, SCREEN_MARGIN } from './tokens';
import { useScreenInsets } from './useScreenInsets';

interface ScrollScreenProps {
  /** `false` if no header is above the screen, which then keeps clear of the status bar itself. */
  hasHeader?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A scrolling column of form width that stays clear of the safe area and the keyboard. */
export function ScrollScreen({
  hasHeader = true,
  contentStyle,
  children,
  ref,
}: ScrollScreenProps): ReactNode {
  const insets = useScreenInsets();
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      // A scrolling region needs a focusable element for keyboard users (WCAG 2.1.1).
      tabIndex={0}
      style={{ marginTop: hasHeader ? 0 : insets.top }}
      contentContainerStyle={[
        styles.container,
        {
          paddingLeft: insets.left + SCREEN_MARGIN,
          paddingRight: insets.right + SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        },
      ]}
    >
      <View style={[styles.column, contentStyle]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', paddingTop: 8 },
  column: { flexGrow: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, gap: 16 },
});
