import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../stores/storeContext';
import { IconBadge } from '../../ui/IconBadge';
import { ListCell } from '../../ui/ListCell';
import { MessageScreen } from '../../ui/MessageScreen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MAX_FORM_WIDTH, SCREEN_MARGIN } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { DeletedEntryRow } from './DeletedEntryRow';

const EXPLANATION =
  'Entries that you delete here or on another device can be restored for 30 days.';

export function DeletedEntriesScreen(): ReactNode {
  const { contentWidth } = useTheme();
  const insets = useScreenInsets();
  const deletedEntries = useAppStore('entries', (state) => state.deletedEntries);

  if (deletedEntries.length === 0) {
    return (
      <MessageScreen
        hasHeader
        illustration={<IconBadge icon={Trash} />}
        title="No deleted entries"
        message={EXPLANATION}
      />
    );
  }

  const sideMargin = Math.max(SCREEN_MARGIN, (contentWidth - MAX_FORM_WIDTH) / 2);
  return (
    <FlashList
      data={deletedEntries}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item }) => <DeletedEntryRow {...item} />}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Text variant="caption" color="secondaryText" style={styles.explanation}>
          {EXPLANATION}
        </Text>
      }
      contentContainerStyle={{
        paddingLeft: insets.left + sideMargin,
        paddingRight: insets.right + sideMargin,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
});
