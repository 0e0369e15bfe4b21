import {
  isUriText,
  parseEntryUri,
  parsePastedUri,
  validateEntryForm,
  validateEntryLabel,
} from './entryForm';

const SECRET = 'JBSWY3DPEHPK3PXP';
const SHOP_URI = `otpauth://totp/Shop:ann?secret=${SECRET}&issuer=Shop`;
const SHOP_VALUES = { name: 'Shop', accountName: 'ann', secret: SECRET, issuer: 'Shop' };
const ENROLLMENT_URI = 'phonefactor://activate_account?code=1';
const WEBSITE_URI = 'https://example.com';
const EMPTY_VALUES = { name: '', accountName: '', secret: '', issuer: null };

test.each([
  [SHOP_URI, true],
  [` ${WEBSITE_URI}`, true],
  [SECRET, false],
  ['', false],
])('isUriText(%j) is %s', (text, isUri) => {
  expect(isUriText(text)).toBe(isUri);
});

describe('parseEntryUri', () => {
  test('takes the name from the issuer', () => {
    expect(parseEntryUri(SHOP_URI)).toEqual({ ok: true, value: SHOP_VALUES });
  });

  test('takes the name from the account name if there is no issuer', () => {
    expect(parseEntryUri(`otpauth://totp/ann?secret=${SECRET}`)).toEqual({
      ok: true,
      value: { name: 'ann', accountName: 'ann', secret: SECRET, issuer: null },
    });
  });

  test('leaves the name empty if there is no label', () => {
    expect(parseEntryUri(`otpauth://totp?secret=${SECRET}`)).toEqual({
      ok: true,
      value: { ...EMPTY_VALUES, secret: SECRET },
    });
  });

  test('truncates each name to its limit in code points', () => {
    const longName = '😀'.repeat(200);

    expect(parseEntryUri(`otpauth://totp/${longName}:${longName}?secret=${SECRET}`)).toMatchObject({
      value: { name: '😀'.repeat(64), issuer: '😀'.repeat(64), accountName: '😀'.repeat(128) },
    });
  });

  test.each([
    ENROLLMENT_URI,
    'ms-msa://code=1&uaid=2',
    'https://login.microsoftonline.com/authenticatorApp/activateAccount?code=1',
    'OktaVerify://ann@example.com/?t=1',
  ])('returns proprietaryEnrollment for %s', (text) => {
    expect(parseEntryUri(text)).toEqual({ ok: false, error: { code: 'proprietaryEnrollment' } });
  });

  test('names the invalid character of the secret', () => {
    expect(parseEntryUri(`otpauth://totp/ann?secret=${SECRET}0`)).toEqual({
      ok: false,
      error: { code: 'invalidSecret', character: '0' },
    });
  });
});

describe('validateEntryLabel', () => {
  test('cleans both names', () => {
    expect(validateEntryLabel({ name: ' My\tShop ', accountName: 'ann\n' })).toEqual({
      ok: true,
      value: { name: 'My Shop', accountName: 'ann' },
    });
  });

  test('converts an empty account name to null', () => {
    expect(validateEntryLabel({ name: 'Shop', accountName: ' ' })).toMatchObject({
      value: { accountName: null },
    });
  });

  test('accepts names at their limits in code points', () => {
    const label = { name: ` ${'😀'.repeat(64)} `, accountName: '😀'.repeat(128) };

    expect(validateEntryLabel(label).ok).toBe(true);
  });

  test('refuses names above their limits', () => {
    expect(validateEntryLabel({ name: 'a'.repeat(65), accountName: 'a'.repeat(129) })).toEqual({
      ok: false,
      error: { name: 'nameTooLong', accountName: 'accountNameTooLong' },
    });
  });

  test.each(['', '  ', '\u202E\n', '\u200B'])('returns missingName for %j', (name) => {
    expect(validateEntryLabel({ name, accountName: '' })).toEqual({
      ok: false,
      error: { name: 'missingName' },
    });
  });

  test.each(['name', 'accountName'])('refuses an otpauth URI as the %s', (field) => {
    const label = {
      name: 'Shop',
      accountName: '',
      [field]: 'otpauth://totp?secret=JBSWY3DPEHPK3PXP',
    };

    expect(validateEntryLabel(label)).toEqual({ ok: false, error: { [field]: 'containsSecret' } });
  });
});

describe('validateEntryForm', () => {
  test('normalizes the secret and keeps the issuer', () => {
    expect(validateEntryForm({ ...SHOP_VALUES, secret: 'jbsw y3dp ehpk 3pxp' })).toEqual({
      ok: true,
      value: SHOP_VALUES,
    });
  });

  test('returns the error of every invalid field', () => {
    expect(validateEntryForm(EMPTY_VALUES)).toEqual({
      ok: false,
      error: { name: 'missingName', secret: { code: 'missingSecret' } },
    });
  });

  test('refuses a missing name beside a valid secret', () => {
    expect(validateEntryForm({ ...EMPTY_VALUES, secret: SECRET })).toEqual({
      ok: false,
      error: { name: 'missingName' },
    });
  });

  test('fills the empty fields from a typed URI', () => {
    expect(validateEntryForm({ ...EMPTY_VALUES, secret: SHOP_URI })).toEqual({
      ok: true,
      value: SHOP_VALUES,
    });
  });

  test('prefers typed names to those of a typed URI', () => {
    const label = { name: 'Work', accountName: 'ben' };

    expect(validateEntryForm({ ...label, secret: SHOP_URI, issuer: null })).toMatchObject({
      value: label,
    });
  });

  test('reports an unsupported typed URI on the secret field', () => {
    expect(validateEntryForm({ ...SHOP_VALUES, secret: `${SHOP_URI}&digits=8` })).toEqual({
      ok: false,
      error: { secret: { code: 'unsupportedParameters' } },
    });
  });
});

describe('text around the input', () => {
  test.each([`<${SHOP_URI}>`, `"${SHOP_URI}"\n`, `“${SHOP_URI}”`])(
    'reads the link in %j',
    (text) => {
      expect(parsePastedUri(text)).toEqual({ ok: true, value: SHOP_VALUES });
    },
  );

  test.each([
    `Setup key ${SECRET}`,
    `Link: ${SHOP_URI}`,
    `otpauth://totp/Shop?secret=${SECRET} thanks`,
  ])('refuses to save %j', (secret) => {
    expect(validateEntryForm({ ...SHOP_VALUES, secret })).toEqual({
      ok: false,
      error: { secret: { code: 'extraWords' } },
    });
  });
});
