import { selectScannedEntry } from './scannedEntry';

const SECRET = 'JBSWY3DPEHPK3PXP';
const SHOP_URI = `otpauth://totp/Shop:ann?secret=${SECRET}&issuer=Shop`;
const SHOP_VALUES = { name: 'Shop', accountName: 'ann', secret: SECRET, issuer: 'Shop' };
const BANK_URI = 'otpauth://totp/Bank:ann?secret=GEZDGNBVGY3TQOJQ';
const ENROLLMENT_URI = 'phonefactor://activate_account?code=1';
const WEBSITE_URI = 'https://example.com';

test.each([
  ['alone', [SHOP_URI]],
  ['beside a link to a website', [WEBSITE_URI, SHOP_URI]],
  ['beside an enrollment code', [ENROLLMENT_URI, SHOP_URI]],
  ['beside its repeats', [SHOP_URI, SHOP_URI, `apple-${SHOP_URI}`]],
])('selects an authenticator code %s', (_description, texts) => {
  expect(selectScannedEntry(texts)).toEqual({ ok: true, value: SHOP_VALUES });
});

test.each([
  ['noQrCode', []],
  ['notOtpauth', [WEBSITE_URI, 'WIFI:S:guest;;']],
  ['proprietaryEnrollment', [WEBSITE_URI, ENROLLMENT_URI]],
  ['unsupportedParameters', [WEBSITE_URI, `${SHOP_URI}&period=60`]],
  ['bulkImport', ['otpauth-migration://offline?data=A', 'otpauth-migration://offline?data=B']],
  ['severalCodes', [SHOP_URI, BANK_URI]],
  ['severalCodes', [SHOP_URI, `${BANK_URI}&period=60`]],
])('returns %s for %j', (code, texts) => {
  expect(selectScannedEntry(texts)).toEqual({ ok: false, error: { code } });
});
