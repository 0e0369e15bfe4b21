import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { hasDraftInput, type Draft } from '../../core/draft';
import { getInputMessage } from '../../stores/inputMessages';
import { useAppStore } from '../../stores/storeContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { LabelFields } from '../LabelFields';
import { SaveFailedNotice } from '../SaveFailedNotice';

export function ManualForm({ draft }: { draft: Draft }): ReactNode {
  const { isSaving, changeField, pasteSecret, saveDraft } = useAppStore('draft', (state) => state);
  const secretInput = useRef<TextInput>(null);
  const { values, errors } = draft;

  return (
    <>
      <FormNotice
        draft={draft}
        isSaving={isSaving}
        onSaveAnyway={() => saveDraft({ allowsDuplicate: true })}
      />
      <LabelFields
        values={values}
        errors={errors}
        autoFocusField={hasDraftInput(draft) ? undefined : 'name'}
        returnKeyType="next"
        onChange={changeField}
        onSubmit={() => secretInput.current?.focus()}
      />
      <TextField
        ref={secretInput}
        label="Secret"
        isMonospaced
        placeholder="Setup key or link"
        value={values.secret}
        error={errors.secret && getInputMessage(errors.secret)}
        autoCapitalize="none"
        keyboardType="ascii-capable"
        returnKeyType="done"
        smartInsertDelete={false}
        trailing={
          <Touchable label="Paste" style={styles.pasteButton} onPress={pasteSecret}>
            <Text color="accent" maxFontScale={1.4}>
              Paste
            </Text>
          </Touchable>
        }
        onChangeText={(text) => changeField('secret', text)}
        onSubmitEditing={() => void saveDraft()}
      />
    </>
  );
}

interface FormNoticeProps {
  draft: Draft;
  isSaving: boolean;
  onSaveAnyway: () => unknown;
}

/** Stands above the fields, where the keyboard cannot cover it. */
function FormNotice({ draft, isSaving, onSaveAnyway }: FormNoticeProps): ReactNode {
  const { duplicateEntryName, hasSaveFailed } = draft.errors;
  if (hasSaveFailed) return <SaveFailedNotice />;
  if (duplicateEntryName !== undefined) {
    return (
      <Notice
        tone="warning"
        title={`This secret already exists as ${duplicateEntryName}`}
        hint="Both entries would show the same codes."
      >
        <Button label="Save anyway" isCompact isDisabled={isSaving} onPress={onSaveAnyway} />
      </Notice>
    );
  }
  if (!draft.isPrefilled) return null;
  return <Notice tone="accent" icon={CircleCheck} title="Check the name, then save." />;
}

const styles = StyleSheet.create({
  pasteButton: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
