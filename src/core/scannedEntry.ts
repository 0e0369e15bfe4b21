import { parseEntryUri, type EntryFormValues, type InputError } from './entryForm';
import type { Result } from './result';

export type ScanError = InputError | { code: 'noQrCode' | 'severalCodes' };

type ParsedCode = Result<EntryFormValues, InputError>;

/** The errors of a QR code that is not meant for a standard authenticator. */
const UNRELATED_ERROR_CODES: readonly InputError['code'][] = [
  'notOtpauth',
  'inputTooLong',
  'proprietaryEnrollment',
];

function isAuthenticatorCode(parsedCode: ParsedCode): boolean {
  return parsedCode.ok || !UNRELATED_ERROR_CODES.includes(parsedCode.error.code);
}

/** QR codes with the same secret, or with the same error, count as one. */
function countDistinctCodes(parsedCodes: readonly ParsedCode[]): number {
  const keys = parsedCodes.map((parsed) => (parsed.ok ? parsed.value.secret : parsed.error.code));
  return new Set(keys).size;
}

/** Selects the one authenticator code among `texts`, the QR codes of a camera frame or a photo. */
export function selectScannedEntry(texts: readonly string[]): Result<EntryFormValues, ScanError> {
  const parsedCodes = texts.map(parseEntryUri);
  const [firstCode] = parsedCodes;
  if (firstCode === undefined) return { ok: false, error: { code: 'noQrCode' } };

  const authenticatorCodes = parsedCodes.filter(isAuthenticatorCode);
  if (countDistinctCodes(authenticatorCodes) > 1) {
    return { ok: false, error: { code: 'severalCodes' } };
  }
  const enrollmentCode = parsedCodes.find(
    (parsed) => !parsed.ok && parsed.error.code === 'proprietaryEnrollment',
  );
  return authenticatorCodes[0] ?? enrollmentCode ?? firstCode;
}
