import { useIsFocused } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_ACCOUNT_NAME_LENGTH } from '../../core/entryForm';
import { useAppStore } from '../../stores/storeContext';
import { Icon } from '../../ui/Icon';
import { useScaledFont } from '../../ui/Text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { getRoundedStyle, MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useStackNavigation } from '../routes';
import { useKeyCommand } from '../useKeyCommand';

export function SearchField({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontSize } = useScaledFont('body', 1.7);
  const query = useAppStore('list', (state) => state.query);
  const setQuery = useAppStore('list', (state) => state.setQuery);
  const navigation = useStackNavigation();
  const isScreenFocused = useIsFocused();
  const input = useRef<TextInput>(null);
  const isFocusRequested = useRef(false);

  useKeyCommand('search', () => {
    if (isScreenFocused) {
      input.current?.focus();
      return;
    }
    isFocusRequested.current = true;
    navigation.popTo('Tabs', { screen: 'Codes' });
  });

  useEffect(() => {
    if (isScreenFocused && isFocusRequested.current) input.current?.focus();
    isFocusRequested.current = false;
  }, [isScreenFocused]);

  return (
    <View style={styles.box}>
      <Icon icon={Search} color="secondaryText" size={19} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search"
        placeholder="Search"
        value={query}
        allowFontScaling={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        placeholderTextColor={colors.secondaryText}
        returnKeyType="search"
        selectTextOnFocus
        selectionColor={colors.accent}
        spellCheck={false}
        style={[styles.input, { fontSize }]}
        onChangeText={setQuery}
        onSubmitEditing={onSubmit}
      />
      {query !== '' && (
        <Touchable label="Clear search" style={styles.clearButton} onPress={() => setQuery('')}>
          <Icon icon={CircleX} color="secondaryText" size={19} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    ...getRoundedStyle(14),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    backgroundColor: colors.inputFill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
    color: colors.text,
  },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
}));
