import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportFormat } from '../../stores/exportStore';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const FORMATS: readonly { value: ExportFormat; label: string; description: string }[] = [
  { value: 'csv', label: 'CSV', description: 'A backup that opens in a spreadsheet' },
  {
    value: 'uriList',
    label: 'Authenticator links',
    description: 'A text file for moving to another authenticator',
  },
];

interface FormatChoiceProps {
  format: ExportFormat;
  isDisabled: boolean;
  onChange: (format: ExportFormat) => void;
}

export function FormatChoice({ format, isDisabled, onChange }: FormatChoiceProps): ReactNode {
  return (
    <Section title="Format">
      {FORMATS.map(({ value, label, description }) => (
        <Touchable
          key={value}
          role="radio"
          label={`${label}, ${description}`}
          aria-checked={value === format}
          disabled={isDisabled}
          feedback="fill"
          style={styles.option}
          onPress={() => onChange(value)}
        >
          <View style={styles.texts}>
            <Text>{label}</Text>
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          </View>
          <Icon
            icon={value === format ? CircleCheck : Circle}
            color={value === format ? 'accent' : 'secondaryText'}
            size={24}
          />
        </Touchable>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
});
