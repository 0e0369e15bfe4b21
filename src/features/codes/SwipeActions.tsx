import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Entry } from '../../core/entry';
import { useAppStore } from '../../stores/storeContext';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CARD_GAP, CARD_RADIUS, getRoundedStyle } from '../../ui/tokens';
import type { EntryActions } from '../useEntryActions';

const BUTTON_WIDTH = 74;

interface SwipeActionsProps {
  entry: Entry;
  actions: EntryActions;
  children: ReactNode;
}

/** Reveals Rename and Delete when `children` are swiped to the left. */
export function SwipeActions({ entry, actions, children }: SwipeActionsProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useAppStore('list', (state) => state.swipedEntryId === entry.id);
  const setSwipedEntryId = useAppStore('list', (state) => state.setSwipedEntryId);
  // The buttons exist from the start of a swipe until the row has closed again.
  const [revealedEntryId, setRevealedEntryId] = useState<string | null>(null);
  const isRevealed = revealedEntryId === entry.id;
  const isRecycledWhileOpen = revealedEntryId !== null && !isRevealed;

  // An open row that the list recycles would offer Delete on another entry.
  useLayoutEffect(() => {
    if (isRecycledWhileOpen) swipeable.current?.reset();
  }, [isRecycledWhileOpen]);

  useEffect(() => {
    if (isRevealed && !isSwiped) swipeable.current?.close();
  }, [isRevealed, isSwiped]);

  function renderButtons(): ReactNode {
    return (
      <View style={styles.buttons}>
        {isRevealed && (
          <>
            <SwipeButton
              label="Rename"
              icon={Pencil}
              color="accent"
              onPress={() => void actions.runAction('rename', entry)}
            />
            <SwipeButton
              label="Delete"
              icon={Trash}
              color="danger"
              onPress={() => void actions.runAction('delete', entry)}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      enableTrackpadTwoFingerGesture
      overshootFriction={8}
      rightThreshold={BUTTON_WIDTH / 2}
      renderRightActions={renderButtons}
      onSwipeableOpenStartDrag={() => {
        setSwipedEntryId(entry.id);
        setRevealedEntryId(entry.id);
      }}
      onSwipeableClose={() => setRevealedEntryId(null)}
    >
      {children}
    </Swipeable>
  );
}

interface SwipeButtonProps {
  label: string;
  icon: LucideIcon;
  color: 'accent' | 'danger';
  onPress: () => void;
}

function SwipeButton({ label, icon: Glyph, color, onPress }: SwipeButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[color] },
        pressed && styles.pressed,
      ]}
      onPress={onPress}
    >
      <Glyph color={colors.onAccent} size={20} />
      <Text variant="caption" color="onAccent" maxFontScale={1.2} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: getRoundedStyle(CARD_RADIUS),
  buttons: {
    flexDirection: 'row',
    gap: CARD_GAP,
    width: 2 * (BUTTON_WIDTH + CARD_GAP),
    paddingLeft: CARD_GAP,
  },
  button: {
    ...getRoundedStyle(CARD_RADIUS),
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    width: BUTTON_WIDTH,
  },
  pressed: { opacity: 0.6 },
  label: { fontWeight: '600' },
});
