import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { hasDraftInput } from '../../core/draft';
import { useAppStore } from '../../stores/storeContext';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { ScreenProps } from '../routes';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useLastValue } from '../useLastValue';
import { useSheetHeader } from '../useSheetHeader';
import { ManualForm } from './ManualForm';
import { ScanPane } from './ScanPane';

const MODES = [
  { value: 'scan', label: 'Scan' },
  { value: 'manual', label: 'Manual' },
] as const;

export function AddEntryScreen({ navigation }: ScreenProps<'AddEntry'>): ReactNode {
  const { draft, isSaving, openDraft, saveDraft, discardDraft } = useAppStore(
    'draft',
    (state) => state,
  );
  const shownDraft = useLastValue(draft);
  const isSaved = draft === null;

  const saveNewEntry = useCallback(() => {
    // The keyboard could cover an error under the last field.
    Keyboard.dismiss();
    return saveDraft();
  }, [saveDraft]);
  useSheetHeader({ onSave: shownDraft?.mode === 'manual' ? saveNewEntry : undefined, isSaving });
  useDiscardConfirmation(!isSaved && hasDraftInput(draft), 'Discard this entry?', discardDraft);

  // The lock and the end of the trial close this screen without a navigation action, so the
  // draft survives them.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!event.defaultPrevented) discardDraft();
      }),
    [discardDraft, navigation],
  );

  useEffect(() => {
    if (!isSaved || !navigation.isFocused()) return;
    // A changed form under this sheet can refuse the second action, and the sheet still closes.
    navigation.goBack();
    navigation.popTo('Tabs', { screen: 'Codes' });
  }, [isSaved, navigation]);

  // In a short window or with large text, the message under the last field starts off screen.
  const scrollView = useRef<ScrollView>(null);
  const lastFieldError = draft?.errors.secret ?? draft?.errors.duplicateEntryName;
  useEffect(() => {
    if (lastFieldError !== undefined) scrollView.current?.scrollToEnd({ animated: false });
  }, [lastFieldError]);

  if (!shownDraft) return null;
  return (
    <ScrollScreen ref={scrollView}>
      <SegmentedControl options={MODES} selectedValue={shownDraft.mode} onSelect={openDraft} />
      {shownDraft.mode === 'scan' ? <ScanPane /> : <ManualForm draft={shownDraft} />}
    </ScrollScreen>
  );
}
