import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStore } from '../../stores/storeContext';
import { Text } from '../../ui/Text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { SearchField } from './SearchField';

interface CodesHeaderProps {
  canAdd: boolean;
  canSearch: boolean;
  onSubmitSearch: () => void;
}

export function CodesHeader({ canAdd, canSearch, onSubmitSearch }: CodesHeaderProps): ReactNode {
  const styles = useStyles();
  const { colors, isWide, screenMargin } = useTheme();
  const openDraft = useAppStore('draft', (state) => state.openDraft);
  const searchField = canSearch && <SearchField onSubmit={onSubmitSearch} />;

  return (
    <View style={[styles.header, { paddingHorizontal: screenMargin }]}>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" style={styles.title}>
          Codes
        </Text>
        {isWide && <View style={styles.inlineSearch}>{searchField}</View>}
        <Touchable
          label="Add Entry"
          disabled={!canAdd}
          style={styles.addButton}
          onPress={() => openDraft()}
        >
          <Plus color={colors.onAccent} size={24} />
        </Touchable>
      </View>
      {!isWide && searchField}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: 10, paddingTop: 8, paddingBottom: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  title: { flexGrow: 1, paddingLeft: 4 },
  inlineSearch: { flexBasis: 288, flexShrink: 1 },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
