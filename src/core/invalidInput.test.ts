import fc from 'fast-check';

import { parseEntryUri, validateEntryForm } from './entryForm';
import { parseOtpauthUri } from './otpauthUri';
import { selectScannedEntry } from './scannedEntry';
import { parseSecret } from './secret';
import { createCodeGenerator } from './totp';

const SECRET = 'JBSWY3DPEHPK3PXP';
const OVERSIZED_TEXT = 'A'.repeat(10_000_000);
const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

const URI_FRAGMENTS = ['secret=', 'issuer=', 'period=', '&amp;', '%', '%3A', '%E2%80', '%ED%A0%80'];
const codeUnits = fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit));
const noise = fc.string({
  unit: fc.oneof(fc.constantFrom(...URI_FRAGMENTS, ...'?&=:/+# ', '\uD83D', SECRET), codeUnits),
});
const uris = fc
  .tuple(noise, noise)
  .map(([label, query]) => `otpauth://totp/${label}?secret=${SECRET}&${query}`);
const texts = fc.oneof(
  noise,
  noise.map((text) => `otpauth://${text}`),
  uris,
);

test.each([
  ['parseSecret', parseSecret],
  ['parseOtpauthUri', parseOtpauthUri],
  ['parseEntryUri', parseEntryUri],
  ['selectScannedEntry', (text: string) => selectScannedEntry([text])],
  [
    'validateEntryForm',
    (text: string) =>
      validateEntryForm({ name: text, accountName: text, secret: text, issuer: null }),
  ],
])('%s returns a value, or an error without the secret, for any text', (_name, parse) => {
  fc.assert(
    fc.property(texts, (text) => {
      const result = parse(text);
      return result.ok || !JSON.stringify(result).includes(SECRET);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every accepted secret has a six-digit code', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Za-z2-7]{16,120}$/), (text) => {
      const result = parseSecret(text);
      return result.ok && /^\d{6}$/.test(createCodeGenerator(result.value)(1));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['parseSecret', parseSecret],
  ['parseOtpauthUri', parseOtpauthUri],
])('%s refuses a 10 MB paste by its length', (_name, parse) => {
  expect(parse(OVERSIZED_TEXT)).toEqual({ ok: false, error: 'inputTooLong' });
});

test('validateEntryForm refuses a 10 MB paste in every field', () => {
  const values = { name: OVERSIZED_TEXT, accountName: OVERSIZED_TEXT, secret: OVERSIZED_TEXT };

  expect(validateEntryForm({ ...values, issuer: null })).toEqual({
    ok: false,
    error: {
      name: 'nameTooLong',
      accountName: 'accountNameTooLong',
      secret: { code: 'inputTooLong' },
    },
  });
});
