import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';

import type { Entry } from '../../core/entry';
import { useAppStore } from '../../stores/storeContext';
import { useTheme } from '../../ui/theme';
import { CARD_GAP } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { TrialBanner } from './TrialBanner';
import { useEntryActions } from '../useEntryActions';
import { EntryRow } from './EntryRow';
import { COLUMN_GAP, getRowLayout } from './rowLayout';

/** The default would hide the first search results and a row inserted above the viewport. */
const CONTENT_POSITION = { disabled: true };
/** A fast scroll mounts extra rows, and each one that stays mounted renders every second. */
const MAX_SPARE_ROW_COUNT = 6;

function getEntryId(entry: Entry): string {
  return entry.id;
}

export function EntryList({ entries }: { entries: readonly Entry[] }): ReactNode {
  const theme = useTheme();
  const insets = useScreenInsets();
  const layout = useMemo(() => getRowLayout(theme), [theme]);
  const actions = useEntryActions();
  const query = useAppStore('list', (state) => state.query);
  const highlightedEntryId = useAppStore('list', (state) => state.highlightedEntryId);
  const setSwipedEntryId = useAppStore('list', (state) => state.setSwipedEntryId);
  const list = useRef<FlashListRef<Entry>>(null);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const scrollToEntry = useEffectEvent((entryId: string) => {
    const index = entries.findIndex(({ id }) => id === entryId);
    // Without an explicit `animated`, the list animates through every row on the way.
    const animated = !theme.isReduceMotionEnabled;
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.4, animated });
  });
  useEffect(() => {
    if (highlightedEntryId !== null) scrollToEntry(highlightedEntryId);
  }, [highlightedEntryId]);

  const renderRow = useCallback<ListRenderItem<Entry>>(
    ({ item }) => <EntryRow entry={item} layout={layout} actions={actions} />,
    [actions, layout],
  );

  // Each row has half of the column gap on either side.
  const sidePadding = theme.screenMargin - COLUMN_GAP / 2;
  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={getEntryId}
      renderItem={renderRow}
      numColumns={layout.columnCount}
      ListHeaderComponent={TrialBanner}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      maintainVisibleContentPosition={CONTENT_POSITION}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingLeft: insets.left + sidePadding,
        paddingRight: insets.right + sidePadding,
        paddingBottom: insets.bottom + CARD_GAP,
      }}
      onScrollBeginDrag={() => setSwipedEntryId(null)}
    />
  );
}
