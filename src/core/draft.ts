import {
  isUriText,
  parsePastedUri,
  type EntryFormValues,
  type InputError,
  type LabelErrors,
} from './entryForm';
import { MAX_INPUT_LENGTH } from './secret';

export type DraftMode = 'scan' | 'manual';

export type DraftField = 'name' | 'accountName' | 'secret';

export interface DraftErrors extends LabelErrors {
  secret?: InputError | { code: 'emptyClipboard' };
  /** The name of the entry that already has this secret. */
  duplicateEntryName?: string;
  hasSaveFailed?: boolean;
}

/** The state of the Add Entry form. */
export interface Draft {
  mode: DraftMode;
  values: EntryFormValues;
  /** The name and account name that the user entered, which a URI does not replace. */
  typedLabel: Pick<EntryFormValues, 'name' | 'accountName'>;
  errors: DraftErrors;
  /** `true` while the secret is the one that a QR code or link supplied. */
  isPrefilled: boolean;
}

export const EMPTY_DRAFT: Draft = {
  mode: 'manual',
  values: { name: '', accountName: '', secret: '', issuer: null },
  typedLabel: { name: '', accountName: '' },
  errors: {},
  isPrefilled: false,
};

const TOO_LONG_ERRORS: Record<DraftField, DraftErrors> = {
  name: { name: 'nameTooLong' },
  accountName: { accountName: 'accountNameTooLong' },
  secret: { secret: { code: 'inputTooLong' } },
};

export function hasDraftInput({ values }: Draft): boolean {
  return values.name !== '' || values.accountName !== '' || values.secret !== '';
}

/** Applies the `values` of a URI. A typed name or account name stays. */
export function prefillDraft({ typedLabel }: Draft, values: EntryFormValues): Draft {
  return {
    ...EMPTY_DRAFT,
    typedLabel,
    isPrefilled: true,
    values: {
      ...values,
      name: typedLabel.name.trim() || values.name,
      accountName: typedLabel.accountName.trim() || values.accountName,
    },
  };
}

function setFieldText(draft: Draft, field: DraftField, text: string): Draft {
  const values = { ...draft.values, [field]: text };
  const errors = { ...draft.errors, [field]: undefined };
  if (field !== 'secret') {
    return { ...draft, values, errors, typedLabel: { ...draft.typedLabel, [field]: text } };
  }
  // The issuer and the duplicate belong to the previous secret.
  return {
    ...draft,
    isPrefilled: false,
    values: { ...values, issuer: null },
    errors: { ...errors, duplicateEntryName: undefined },
  };
}

/** Sets the text of `field`. A URI that is pasted into any field fills the whole form. */
export function changeDraftField(draft: Draft, field: DraftField, text: string): Draft {
  if (text.length > MAX_INPUT_LENGTH) {
    return { ...draft, errors: { ...draft.errors, ...TOO_LONG_ERRORS[field] } };
  }
  const changedDraft = setFieldText(draft, field, text);
  // A URI that is still being typed can already parse, with only the start of its secret.
  const previousText = draft.values[field];
  const isKeystroke = text.slice(0, -1) === previousText || previousText.startsWith(text);
  if (isKeystroke || !isUriText(text)) return changedDraft;

  const uri = parsePastedUri(text);
  if (uri.ok) return prefillDraft(draft, uri.value);
  if (field !== 'secret' && uri.error.code === 'notOtpauth') return changedDraft;
  const rejectedDraft = setFieldText(draft, 'secret', text);
  return { ...rejectedDraft, errors: { ...rejectedDraft.errors, secret: uri.error } };
}
