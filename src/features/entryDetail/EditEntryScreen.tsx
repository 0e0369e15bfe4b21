import { useCallback, useEffect, useState, type ReactNode } from 'react';

import type { Entry } from '../../core/entry';
import { validateEntryLabel, type LabelErrors } from '../../core/entryForm';
import { useStoreContext } from '../../stores/storeContext';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { LabelFields, type LabelField } from '../LabelFields';
import { useStackNavigation, type ScreenProps } from '../routes';
import { SaveFailedNotice } from '../SaveFailedNotice';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useSheetHeader } from '../useSheetHeader';
import { useRouteEntry } from './useRouteEntry';

export function EditEntryScreen({ route }: ScreenProps<'EditEntry'>): ReactNode {
  const { entry, isDeleted } = useRouteEntry(route.params.entryId);
  return entry && <EditForm entry={entry} isDeleted={isDeleted} field={route.params.field} />;
}

interface EditFormProps {
  entry: Entry;
  isDeleted: boolean;
  /** The field that has the focus first. */
  field: LabelField;
}

function EditForm({ entry, isDeleted, field }: EditFormProps): ReactNode {
  const { services, stores } = useStoreContext();
  const navigation = useStackNavigation();
  const [initialValues] = useState({ name: entry.name, accountName: entry.accountName ?? '' });
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<LabelErrors>({});
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved' | 'failed'>('editing');
  const isChanged =
    values.name !== initialValues.name || values.accountName !== initialValues.accountName;

  const saveChanges = useCallback(async () => {
    const label = validateEntryLabel(values);
    if (!label.ok) {
      services.haptics.playFeedback('error');
      setErrors(label.error);
      return;
    }
    setStatus('saving');
    try {
      await stores.entries.getState().editEntry(entry.id, label.value);
      stores.list.getState().highlightEntry(entry.id);
      setStatus('saved');
    } catch {
      setStatus('failed');
    }
  }, [entry.id, services, stores, values]);

  useSheetHeader({ onSave: saveChanges, isSaving: status === 'saving' });
  useDiscardConfirmation(isChanged && status !== 'saved' && !isDeleted, 'Discard your changes?');

  useEffect(() => {
    if (status === 'saved' && navigation.isFocused()) navigation.goBack();
  }, [navigation, status]);

  return (
    <ScrollScreen>
      {status === 'failed' && <SaveFailedNotice />}
      <LabelFields
        values={{ ...values, issuer: entry.issuer }}
        errors={errors}
        entryId={entry.id}
        autoFocusField={field}
        returnKeyType="done"
        onChange={(changedField, text) => {
          setValues({ ...values, [changedField]: text });
          setErrors({ ...errors, [changedField]: undefined });
        }}
        onSubmit={() => void saveChanges()}
      />
    </ScrollScreen>
  );
}
