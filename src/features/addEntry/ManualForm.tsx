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
  const hasSaveError = errors.hasSaveFailed === true || errors.duplicateEntryName !== undefined;

  return (
    <>
      {errors.hasSaveFailed === true && <SaveFailedNotice />}
      {draft.isPrefilled && !hasSaveError && (
        <Notice tone="accent" icon={CircleCheck} title="Check the name, then save." />
      )}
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
      {errors.duplicateEntryName !== undefined && (
        <Notice
          tone="warning"
          title={`This secret already exists as ${errors.duplicateEntryName}`}
          hint="Both entries would show the same codes."
        >
          <Button
            label="Save anyway"
            isCompact
            isDisabled={isSaving}
            onPress={() => saveDraft({ allowsDuplicate: true })}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pasteButton: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
