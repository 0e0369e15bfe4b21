import type { ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import type { Entry } from '../../core/entry';
import type { SecretState } from '../../stores/secretsStore';
import { useAppStore } from '../../stores/storeContext';
import { formatSecondsLeft } from '../../ui/format';
import { createThemedStyles } from '../../ui/theme';
import { getMissingSecretText, spellCharacters, UNREADABLE_SECRET_TEXT } from '../entryText';
import { useRemainingSeconds, useTimeStep } from '../useCountdown';
import { ENTRY_ACTIONS, type EntryActionId } from '../useEntryActions';

const ACCESSIBILITY_ACTIONS = ENTRY_ACTIONS.map(({ id, label }) => ({ name: id, label }));

function useSpokenCode(secretState: SecretState): string {
  const timeStep = useTimeStep();
  const remainingSeconds = useRemainingSeconds();
  const isSyncEnabled = useAppStore('sync', (state) => state.isEnabled);
  switch (secretState.status) {
    case 'ready':
      return `${spellCharacters(secretState.getCode(timeStep))}, ${formatSecondsLeft(remainingSeconds)}`;
    case 'loading':
      return 'Loading';
    case 'missing':
      return getMissingSecretText(isSyncEnabled);
    case 'unreadable':
      return UNREADABLE_SECRET_TEXT;
  }
}

interface CopyTargetProps {
  entry: Entry;
  secretState: SecretState;
  onAction: (actionId: EntryActionId) => void;
  onLongPress: () => void;
  onHoverChange: (isHovered: boolean) => void;
  children: ReactNode;
}

/** The main button of a row. Its label changes every second; `children` do not re-render with it. */
export function CopyTarget({
  entry,
  secretState,
  onAction,
  onLongPress,
  onHoverChange,
  children,
}: CopyTargetProps): ReactNode {
  const styles = useStyles();
  const spokenCode = useSpokenCode(secretState);
  const conflictText = entry.syncState === 'conflict' ? 'Conflict' : null;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = ENTRY_ACTIONS.find(({ id }) => id === nativeEvent.actionName);
    if (action) onAction(action.id);
  }

  // React Native's own Pressable would also fire at the end of a swipe.
  return (
    <Pressable
      role="button"
      accessibilityLabel={[entry.name, entry.accountName, conflictText, spokenCode]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={({ pressed }) => pressed && styles.pressed}
      onAccessibilityAction={handleAccessibilityAction}
      onHoverIn={() => onHoverChange(true)}
      onHoverOut={() => onHoverChange(false)}
      onLongPress={onLongPress}
      onPress={() => onAction('copy')}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { backgroundColor: colors.pressedFill },
}));
