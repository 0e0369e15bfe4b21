import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { getRemainingSeconds } from '../../core/totp';
import { useAppStore } from '../../stores/storeContext';
import { FadeIn } from '../../ui/FadeIn';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { CodeText } from '../CodeText';
import { spellCharacters } from '../entryText';
import { useCopiedTimeStep, useTimeStep } from '../useCountdown';
import type { RowLayout } from './rowLayout';

const VISIBLE_SECONDS = 10;

interface NextCodeProps {
  entryId: string;
  getCode: (timeStep: number) => string;
  layout: RowLayout;
}

/** Appears above the row for the last seconds of a period, so that nothing else moves. */
export function NextCode({ entryId, getCode, layout }: NextCodeProps): ReactNode {
  const isVisible = useAppStore(
    'countdown',
    ({ unixSeconds }) => getRemainingSeconds(unixSeconds) <= VISIBLE_SECONDS,
  );
  const nextTimeStep = useTimeStep() + 1;
  const isCopied = useCopiedTimeStep(entryId) === nextTimeStep;
  const copyCode = useAppStore('copy', (state) => state.copyCode);
  if (!isVisible) return null;

  const code = getCode(nextTimeStep);
  const color = isCopied ? 'success' : 'secondaryText';
  const position = layout.isStacked ? { top: layout.padding } : styles.inline;
  return (
    <FadeIn style={[styles.container, position, { right: layout.detailsWidth }]}>
      <Pressable
        role="button"
        accessibilityLabel={`Copy next code, ${spellCharacters(code)}`}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        onPress={() => void copyCode(entryId, nextTimeStep)}
      >
        <Text
          color={color}
          style={{ fontSize: layout.nextCodeFontSize - 2, lineHeight: layout.nextCodeFontSize }}
        >
          Next
        </Text>
        <CodeText code={code} fontSize={layout.nextCodeFontSize} color={color} />
      </Pressable>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute' },
  inline: { bottom: 9 },
  button: { alignItems: 'flex-end', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.5 },
});
