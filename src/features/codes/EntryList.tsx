import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';

import type { Entry } from '../../core/entry';
import { useAppStore } from '../../stores/storeContext';
import { ListCell } from '../../ui/ListCell';
import { useTheme } from '../../ui/theme';
import { CARD_GAP } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { useEntryActions } from '../useEntryActions';
import { EntryRow } from './EntryRow';
import { COLUMN_GAP, getRowLayout } from './rowLayout';
import { TrialBanner } from './TrialBanner';

/** The default would hide the first search results and a row inserted above the viewport. */
const CONTENT_POSITION = { disabled: true };
/** A fast scroll mounts extra rows, and each one that stays mounted renders every second. */
const MAX_SPARE_ROW_COUNT = 6;
/** In points. Rows beyond the viewport delay the first codes, and each one reads its secret. */
const DRAW_DISTANCE = 120;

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

  const highlightedIndex = useMemo(
    () =>
      highlightedEntryId === null ? -1 : entries.findIndex(({ id }) => id === highlightedEntryId),
    [entries, highlightedEntryId],
  );
  // Without an explicit `animated`, the list animates through every row on the way.
  const animated = !theme.isReduceMotionEnabled;
  useEffect(() => {
    if (highlightedIndex < 0) return;
    void list.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.4, animated });
  }, [animated, highlightedIndex]);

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
      CellRendererComponent={ListCell}
      ListHeaderComponent={TrialBanner}
      drawDistance={DRAW_DISTANCE}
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
