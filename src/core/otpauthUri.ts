import { array, number, object, string } from 'yup';

import type { NewEntry } from './entry';
import type { Failure, Success } from './result';
import { MAX_INPUT_LENGTH, parseSecret, type SecretFailure } from './secret';
import { cleanText, trimInvisibleCharacters } from './text';
import { CODE_DIGITS, PERIOD_SECONDS } from './totp';
import {
  decodePercentEscapes,
  parseUriComponents,
  splitOnce,
  type QueryParameter,
} from './uriComponents';

const SCHEME = /^(?:apple-)?otpauth:\/\//i;
/** The scheme of Google Authenticator's export. */
const MIGRATION_SCHEME = /^otpauth-migration:/i;
const EMBEDDED_SCHEMES = /otpauth(?:-migration)?:\/\//gi;
/** Matches spellings such as `sha1`, `SHA-1`, `HmacSHA1` and `Algorithm.sha1`. */
const SHA1_NAME = /^(?:\w+\.)*(?:hmac[-_ ]?)?sha[-_ ]?1$/i;
const ABSENT_VALUE = /^(?:null)?$/i;

/** The fields that change the code. Each array has every value of a possibly repeated parameter. */
const SUPPORTED_FIELDS = object({
  type: string().lowercase().oneOf(['totp']),
  algorithm: array(string().matches(SHA1_NAME)),
  digits: array(number().oneOf([CODE_DIGITS])),
  period: array(number().oneOf([PERIOD_SECONDS])),
  /** The time from which steps are counted (RFC 6238, section 4.1). */
  t0: array(number().oneOf([0])),
  /** Selects another alphabet, as in `encoder=steam`. */
  encoder: array().length(0),
});

export interface OtpauthFields {
  secret: string;
  issuer: string | null;
  accountName: string | null;
}

export type OtpauthFailure =
  SecretFailure | Failure<'notOtpauth' | 'unsupportedParameters' | 'bulkImport'>;

function getParameterValues(parameters: readonly QueryParameter[], name: string): string[] {
  return parameters
    .filter((parameter) => parameter.name === name)
    .map(({ value }) => value.trim())
    .filter((value) => !ABSENT_VALUE.test(value));
}

function isStandardTotp(type: string, parameters: readonly QueryParameter[]): boolean {
  return SUPPORTED_FIELDS.isValidSync({
    type,
    algorithm: getParameterValues(parameters, 'algorithm'),
    digits: getParameterValues(parameters, 'digits'),
    period: getParameterValues(parameters, 'period'),
    t0: getParameterValues(parameters, 't0'),
    encoder: getParameterValues(parameters, 'encoder'),
  });
}

function parseSecretParameter(
  parameters: readonly QueryParameter[],
): Success<string> | OtpauthFailure {
  const [result = parseSecret(''), ...repeatedResults] = getParameterValues(
    parameters,
    'secret',
  ).map(parseSecret);
  if (!result.ok) return result;

  const isUnambiguous = repeatedResults.every((other) => other.ok && other.value === result.value);
  return isUnambiguous ? result : { ok: false, error: 'unsupportedParameters' };
}

/** Returns the prefix and the account name. Both may contain colons, so `issuer` decides first. */
function splitLabel(encodedLabel: string, issuer: string): [string, string] {
  const label = cleanText(decodePercentEscapes(encodedLabel));
  if (issuer !== '' && label.startsWith(issuer)) {
    const remainder = label.slice(issuer.length).trimStart();
    if (remainder === '') return ['', label];
    if (remainder.startsWith(':')) return [issuer, cleanText(remainder.slice(1))];
  }

  const parts = splitOnce(encodedLabel, /:/) ?? splitOnce(encodedLabel, /%3A/i);
  if (parts === null) return ['', label];
  return [cleanText(decodePercentEscapes(parts[0])), cleanText(decodePercentEscapes(parts[1]))];
}

function parseNames(
  encodedLabel: string,
  parameters: readonly QueryParameter[],
): Omit<OtpauthFields, 'secret'> {
  const issuerIndex = parameters.findIndex(
    ({ name, value }) => name === 'issuer' && cleanText(value) !== '',
  );
  const issuerValue = parameters[issuerIndex]?.value ?? '';
  const [prefix, accountName] = splitLabel(encodedLabel, cleanText(issuerValue));

  // In `issuer=Smith & Sons`, the rest of the prefix is parsed as the next parameter.
  const nextText = parameters[issuerIndex + 1]?.text;
  const isIssuerTruncated =
    nextText !== undefined && prefix.startsWith(cleanText(`${issuerValue}&${nextText}`));

  const issuer = issuerValue === '' || isIssuerTruncated ? prefix : cleanText(issuerValue);
  return { issuer: issuer || null, accountName: accountName || null };
}

/** Parses `otpauth://totp/Label?secret=…`, and refuses a URI whose codes this app cannot compute. */
export function parseOtpauthUri(text: string): Success<OtpauthFields> | OtpauthFailure {
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, error: 'inputTooLong' };

  const uri = trimInvisibleCharacters(text);
  const uriCount = uri.match(EMBEDDED_SCHEMES)?.length ?? 0;
  if (uriCount > 1 || MIGRATION_SCHEME.test(uri)) return { ok: false, error: 'bulkImport' };
  if (!SCHEME.test(uri)) return { ok: false, error: 'notOtpauth' };

  const { path, parameters } = parseUriComponents(uri.replace(SCHEME, ''));
  const [type, encodedLabel] = splitOnce(path, /[/?]/) ?? [path, ''];
  if (!isStandardTotp(type, parameters)) return { ok: false, error: 'unsupportedParameters' };

  const secret = parseSecretParameter(parameters);
  if (!secret.ok) return secret;
  return { ok: true, value: { secret: secret.value, ...parseNames(encodedLabel, parameters) } };
}

/** Formats an entry for another authenticator, with its current `name` as the issuer. */
export function formatOtpauthUri({ name, accountName, secret }: Omit<NewEntry, 'issuer'>): string {
  const issuer = encodeURIComponent(cleanText(name));
  const label = `${issuer}:${encodeURIComponent(cleanText(accountName ?? ''))}`;
  const settings = `algorithm=SHA1&digits=${CODE_DIGITS}&period=${PERIOD_SECONDS}`;
  return `otpauth://totp/${label}?secret=${secret}&issuer=${issuer}&${settings}`;
}
