import { string, type StringSchema } from 'yup';

import { MAX_NAME_LENGTH, type NewEntry } from './entry';
import { hasExtraWords } from './extraWords';
import { parseOtpauthUri, type OtpauthFailure } from './otpauthUri';
import type { Failure, Result } from './result';
import { MAX_INPUT_LENGTH, parseSecret } from './secret';
import { cleanText, countCodePoints, trimInvisibleCharacters, truncateText } from './text';
import { decodePercentEscapes } from './uriComponents';
import { findRuleError, type Rule } from './validation';

// The limits count code points.
export const MAX_ACCOUNT_NAME_LENGTH = 128;
const MAX_ISSUER_LENGTH = 64;

/** Enrollment codes that only Microsoft Authenticator or Okta Verify can use. */
const PROPRIETARY_ENROLLMENT_URI =
  /^\s*(?:phonefactor:|ms-msa:|oktaverify:|https:\/\/[\w.]+\/authenticatorApp\/activateAccount)/i;

/** Mail and chat apps put brackets or quotation marks around a link. */
const QUOTED_TEXT = /^\s*[<("“'‘`](.*)[>)"”'’`]\s*$/;
const SECRET_PARAMETER = /[?&;]secret=([^&]*)/i;

const EXTRA_WORDS_FAILURE: Failure<InputError> = { ok: false, error: { code: 'extraWords' } };

export interface InputError {
  code: OtpauthFailure['error'] | 'proprietaryEnrollment' | 'extraWords';
  /** With `invalidSecret`, the first character that is not in the Base32 alphabet. */
  character?: string;
}

export interface EntryFormValues {
  name: string;
  accountName: string;
  /** A secret or an otpauth URI. */
  secret: string;
  /** Has no field: it comes from the URI that filled the form. */
  issuer: string | null;
}

export interface LabelErrors {
  name?: 'missingName' | 'nameTooLong' | 'containsSecret';
  accountName?: 'accountNameTooLong' | 'containsSecret';
}

export interface EntryFormErrors extends LabelErrors {
  secret?: InputError;
}

/** Replaces yup's `max`, which counts UTF-16 code units. Oversized input is refused uncleaned. */
function createLengthSchema(maxCodePoints: number): StringSchema {
  return string().test(
    (text = '') =>
      text.length <= MAX_INPUT_LENGTH && countCodePoints(cleanText(text)) <= maxCodePoints,
  );
}

/** A label is stored in the database and in CloudKit, where no secret may be. */
const NO_SECRET_RULE: Rule<'containsSecret'> = {
  schema: string().test((text = '') => !SECRET_PARAMETER.test(text.slice(0, MAX_INPUT_LENGTH))),
  error: 'containsSecret',
};

const NAME_RULES: Rule<LabelErrors['name']>[] = [
  NO_SECRET_RULE,
  { schema: createLengthSchema(MAX_NAME_LENGTH), error: 'nameTooLong' },
  { schema: string().transform(trimInvisibleCharacters).required(), error: 'missingName' },
];

const ACCOUNT_NAME_RULES: Rule<LabelErrors['accountName']>[] = [
  NO_SECRET_RULE,
  { schema: createLengthSchema(MAX_ACCOUNT_NAME_LENGTH), error: 'accountNameTooLong' },
];

function createInputFailure(failure: OtpauthFailure): Failure<InputError> {
  const details = 'character' in failure ? { character: failure.character } : {};
  return { ok: false, error: { code: failure.error, ...details } };
}

/** Returns `true` if the secret field holds a link, of any scheme, instead of a bare secret. */
export function isUriText(text: string): boolean {
  return text.includes('://');
}

/** Returns the values with which a scanned, pasted or opened URI fills the form. */
export function parseEntryUri(text: string): Result<EntryFormValues, InputError> {
  const result = parseOtpauthUri(text);
  if (!result.ok) {
    const isEnrollment = result.error === 'notOtpauth' && PROPRIETARY_ENROLLMENT_URI.test(text);
    if (isEnrollment) return { ok: false, error: { code: 'proprietaryEnrollment' } };
    return createInputFailure(result);
  }

  const { secret, issuer, accountName } = result.value;
  return {
    ok: true,
    value: {
      name: truncateText(issuer ?? accountName ?? '', MAX_NAME_LENGTH),
      accountName: truncateText(accountName ?? '', MAX_ACCOUNT_NAME_LENGTH),
      secret,
      issuer: issuer === null ? null : truncateText(issuer, MAX_ISSUER_LENGTH),
    },
  };
}

/** Parses a URI from a text field, where it can have other text around it. */
export function parsePastedUri(text: string): Result<EntryFormValues, InputError> {
  const uriText = text.length > MAX_INPUT_LENGTH ? text : text.replace(QUOTED_TEXT, '$1');
  const uri = parseEntryUri(uriText);
  if (!uri.ok) {
    const hasLeadingText = uri.error.code === 'notOtpauth' && /otpauth:\/\//i.test(uriText);
    return hasLeadingText ? EXTRA_WORDS_FAILURE : uri;
  }
  // Words after the URI become a part of its last parameter.
  const secretText = decodePercentEscapes(SECRET_PARAMETER.exec(uriText)?.[1] ?? '');
  return hasExtraWords(secretText) ? EXTRA_WORDS_FAILURE : uri;
}

export function validateEntryLabel({
  name,
  accountName,
}: Pick<EntryFormValues, 'name' | 'accountName'>): Result<
  Pick<NewEntry, 'name' | 'accountName'>,
  LabelErrors
> {
  const nameError = findRuleError(NAME_RULES, name);
  const accountNameError = findRuleError(ACCOUNT_NAME_RULES, accountName);
  if (nameError !== undefined || accountNameError !== undefined) {
    return { ok: false, error: { name: nameError, accountName: accountNameError } };
  }
  return {
    ok: true,
    value: { name: cleanText(name), accountName: cleanText(accountName) || null },
  };
}

/** Normalizes the secret. A URI in its field also supplies the issuer and each empty field. */
function resolveSecretField(values: EntryFormValues): Result<EntryFormValues, InputError> {
  if (!isUriText(values.secret)) {
    const secret = parseSecret(values.secret);
    if (!secret.ok) return createInputFailure(secret);
    if (hasExtraWords(values.secret)) return EXTRA_WORDS_FAILURE;
    return { ok: true, value: { ...values, secret: secret.value } };
  }

  const uri = parsePastedUri(values.secret);
  if (!uri.ok) return uri;
  const name = values.name.trim() || uri.value.name;
  const accountName = values.accountName.trim() || uri.value.accountName;
  return { ok: true, value: { ...uri.value, name, accountName } };
}

/** Returns the entry to save, or the error of every invalid field. */
export function validateEntryForm(values: EntryFormValues): Result<NewEntry, EntryFormErrors> {
  const resolved = resolveSecretField(values);
  const label = validateEntryLabel(resolved.ok ? resolved.value : values);
  if (!resolved.ok) {
    return { ok: false, error: { ...(label.ok ? {} : label.error), secret: resolved.error } };
  }
  if (!label.ok) return label;

  const { secret, issuer } = resolved.value;
  return { ok: true, value: { ...label.value, secret, issuer } };
}
