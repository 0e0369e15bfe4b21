import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import type { Entry } from '../../core/entry';
import { useAppStore } from '../../stores/storeContext';
import { FadeIn } from '../../ui/FadeIn';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { CARD_GAP, CARD_RADIUS, getRoundedStyle } from '../../ui/tokens';
import { CountdownRing } from '../CountdownRing';
import { formatEntryTitle } from '../entryText';
import { useCopiedTimeStep } from '../useCountdown';
import type { EntryActions } from '../useEntryActions';
import { useSecretState } from '../useSecretState';
import { CopyTarget } from './CopyTarget';
import { NextCode } from './NextCode';
import { hasRing, RowContent } from './RowContent';
import { COLUMN_GAP, type RowLayout } from './rowLayout';
import { SwipeActions } from './SwipeActions';

interface EntryRowProps {
  entry: Entry;
  layout: RowLayout;
  actions: EntryActions;
}

/** The list recycles rows, so everything that a row shows derives from `entry.id`. */
export const EntryRow = memo(function EntryRow({
  entry,
  layout,
  actions,
}: EntryRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <SwipeActions entry={entry} actions={actions}>
        <EntryCard entry={entry} layout={layout} actions={actions} />
      </SwipeActions>
    </View>
  );
});

/** Holds the state of the row, so that a change does not render `SwipeActions` again. */
function EntryCard({ entry, layout, actions }: EntryRowProps): ReactNode {
  const styles = useStyles();
  const secretState = useSecretState(entry.id);
  const isCopied = useCopiedTimeStep(entry.id) !== null;
  const isHighlighted = useAppStore('list', (state) => state.highlightedEntryId === entry.id);
  const [isHovered, setIsHovered] = useState(false);
  const card = useRef<View>(null);

  return (
    <View
      ref={card}
      collapsable={false}
      style={[styles.card, isHovered && styles.hoveredCard, isHighlighted && styles.newCard]}
    >
      <CopyTarget
        entry={entry}
        secretState={secretState}
        onAction={(actionId) => void actions.runAction(actionId, entry)}
        onLongPress={() => void actions.showMenu(entry, card.current)}
        onHoverChange={setIsHovered}
      >
        <RowContent entry={entry} secretState={secretState} layout={layout} />
      </CopyTarget>
      {secretState.status === 'ready' && (
        <NextCode entryId={entry.id} getCode={secretState.getCode} layout={layout} />
      )}
      <Pressable
        role="button"
        accessibilityLabel={`Details of ${formatEntryTitle(entry)}`}
        style={({ pressed }) => [
          styles.details,
          { width: layout.detailsWidth },
          layout.isStacked ? { height: layout.ringSize + 2 * layout.padding } : styles.fullHeight,
          pressed && styles.pressed,
        ]}
        onPress={() => void actions.runAction('details', entry)}
      >
        {hasRing(secretState) && <CountdownRing size={layout.ringSize} />}
        <Icon icon={ChevronRight} color="secondaryText" size={17} />
      </Pressable>
      {isCopied && <FadeIn style={[styles.outline, styles.copiedOutline]} />}
      {isHighlighted && !isCopied && <FadeIn style={[styles.outline, styles.newOutline]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: CARD_GAP },
  card: { ...getRoundedStyle(CARD_RADIUS), backgroundColor: colors.surface, overflow: 'hidden' },
  hoveredCard: { backgroundColor: colors.hoveredFill },
  newCard: { backgroundColor: colors.accentTint },
  details: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingRight: 7,
  },
  fullHeight: { bottom: 0 },
  pressed: { opacity: 0.5 },
  outline: {
    ...StyleSheet.absoluteFill,
    ...getRoundedStyle(CARD_RADIUS),
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
  copiedOutline: { borderColor: colors.success },
  newOutline: { borderColor: colors.accent },
}));
