import { base32nopad } from '@scure/base';
import { string } from 'yup';

import type { Failure, Success } from './result';
import { findRuleError, type Rule } from './validation';

/** The limit, in UTF-16 code units, of any typed, pasted or scanned input. */
export const MAX_INPUT_LENGTH = 4096;

/** 80 bits. */
const MIN_SECRET_LENGTH = 16;
const BITS_PER_CHARACTER = 5;
/** Eight Base32 characters encode exactly five bytes (RFC 4648, section 6). */
const CHARACTERS_PER_BLOCK = 8;

/** White space, dashes, and format characters such as the zero-width space and the soft hyphen. */
const SEPARATORS = /[\p{White_Space}\p{Dash}\p{Format}]/gu;
const TRAILING_PADDING = /=+$/;
/** Applied before `toUpperCase`, which would turn characters such as `ß` into Base32 letters. */
const BASE32_TEXT = /^[A-Za-z2-7]+$/;

export type SecretErrorCode = 'missingSecret' | 'invalidSecret' | 'secretTooShort' | 'inputTooLong';

export interface SecretFailure extends Failure<SecretErrorCode> {
  /** With `invalidSecret`, the first character that is not in the Base32 alphabet. */
  character?: string;
}

const SECRET_RULES: Rule<SecretErrorCode>[] = [
  { schema: string().required(), error: 'missingSecret' },
  { schema: string().matches(BASE32_TEXT), error: 'invalidSecret' },
  { schema: string().min(MIN_SECRET_LENGTH), error: 'secretTooShort' },
];

/** Converts typed or pasted `text` to upper-case Base32 without padding. */
export function parseSecret(text: string): Success<string> | SecretFailure {
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, error: 'inputTooLong' };

  const secret = text.replace(SEPARATORS, '').replace(TRAILING_PADDING, '');
  const error = findRuleError(SECRET_RULES, secret);
  if (error === undefined) return { ok: true, value: secret.toUpperCase() };
  if (error !== 'invalidSecret') return { ok: false, error };

  const character = Array.from(secret).find((candidate) => !BASE32_TEXT.test(candidate));
  return { ok: false, error, character };
}

/**
 * Decodes a value returned by `parseSecret`, and discards trailing bits that do not complete a
 * byte. Services issue such secrets, but the decoder rejects them, so it receives whole blocks.
 */
export function decodeSecret(secret: string): Uint8Array {
  const paddedLength = Math.ceil(secret.length / CHARACTERS_PER_BLOCK) * CHARACTERS_PER_BLOCK;
  const byteCount = Math.floor((secret.length * BITS_PER_CHARACTER) / 8);
  return base32nopad.decode(secret.padEnd(paddedLength, 'A')).slice(0, byteCount);
}

/** Separates `secret` into groups of four characters. */
export function formatSecret(secret: string): string {
  return secret.replace(/.{4}(?=.)/g, '$& ');
}
