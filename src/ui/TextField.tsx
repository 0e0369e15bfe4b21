import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { Text, useScaledFont } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { CONTROL_HEIGHT, CONTROL_RADIUS, getRoundedStyle, MONOSPACE_FONT } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessage {
  title: string;
  hint?: string;
}

interface TextFieldProps extends TextInputProps {
  label: string;
  isOptional?: boolean;
  isMonospaced?: boolean;
  error?: FieldMessage;
  /** Shown if there is no `error`. It does not prevent saving. */
  warning?: FieldMessage;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isOptional = false,
  isMonospaced = false,
  error,
  warning,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontSize } = useScaledFont(isMonospaced ? 'callout' : 'body');
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? warning;
  const messageColor = error ? 'danger' : 'warning';
  useAnnouncement(message?.title);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="secondaryText" style={styles.label}>
        {isOptional ? `${label} (optional)` : label}
      </Text>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {leading}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={[styles.input, { fontSize }, isMonospaced && styles.monospacedInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      {message && (
        <View style={styles.message}>
          <Icon icon={CircleAlert} color={messageColor} size={17} />
          <View style={styles.messageTexts}>
            <Text variant="caption" color={messageColor} style={styles.messageTitle}>
              {message.title}
            </Text>
            {message.hint !== undefined && (
              <Text variant="caption" color={messageColor}>
                {message.hint}
              </Text>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  label: { paddingHorizontal: 16, fontWeight: '500' },
  box: {
    ...getRoundedStyle(CONTROL_RADIUS),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14.5,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingVertical: 10,
    color: colors.text,
  },
  monospacedInput: { fontFamily: MONOSPACE_FONT },
  message: { flexDirection: 'row', gap: 6, paddingHorizontal: 16, paddingTop: 2 },
  messageTexts: { flex: 1 },
  messageTitle: { fontWeight: '500' },
}));
