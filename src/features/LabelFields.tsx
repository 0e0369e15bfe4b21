import { useMemo, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import type { EntryFormValues, LabelErrors } from '../core/entryForm';
import { findEntryByName } from '../core/entryList';
import { LABEL_MESSAGES } from '../stores/inputMessages';
import { useAppStore } from '../stores/storeContext';
import { EntryIcon } from '../ui/brandIcons/EntryIcon';
import { TextField } from '../ui/TextField';

export type LabelField = 'name' | 'accountName';

interface LabelFieldsProps {
  values: Omit<EntryFormValues, 'secret'>;
  errors: LabelErrors;
  /** The entry that is being edited, which is no duplicate of itself. */
  entryId?: string;
  autoFocusField?: LabelField;
  /** The Return key of the Account field. */
  returnKeyType: 'next' | 'done';
  onChange: (field: LabelField, text: string) => void;
  onSubmit: () => void;
}

/** The Name and Account fields of Add Entry and Edit Entry. */
export function LabelFields({
  values: { name, accountName, issuer },
  errors,
  entryId,
  autoFocusField,
  returnKeyType,
  onChange,
  onSubmit,
}: LabelFieldsProps): ReactNode {
  const accountInput = useRef<TextInput>(null);
  const entries = useAppStore('entries', (state) => state.entries);
  const otherEntries = useMemo(
    () => entries.filter(({ id }) => id !== entryId),
    [entries, entryId],
  );
  const sameNameEntry = useMemo(
    () => findEntryByName(otherEntries, name.trim()),
    [otherEntries, name],
  );

  return (
    <>
      <TextField
        label="Name"
        placeholder="Website or app"
        value={name}
        error={errors.name && LABEL_MESSAGES[errors.name]}
        warning={
          sameNameEntry && {
            title: `An entry named “${sameNameEntry.name}” already exists`,
            hint: 'You can still save. The account tells them apart.',
          }
        }
        leading={name.trim() !== '' && <EntryIcon name={name.trim()} issuer={issuer} size={28} />}
        autoCapitalize="words"
        autoFocus={autoFocusField === 'name'}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => onChange('name', text)}
        onSubmitEditing={() => accountInput.current?.focus()}
      />
      <TextField
        ref={accountInput}
        label="Account"
        isOptional
        placeholder="Email or username"
        value={accountName}
        error={errors.accountName && LABEL_MESSAGES[errors.accountName]}
        autoCapitalize="none"
        autoFocus={autoFocusField === 'accountName'}
        keyboardType="email-address"
        returnKeyType={returnKeyType}
        submitBehavior="submit"
        onChangeText={(text) => onChange('accountName', text)}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
