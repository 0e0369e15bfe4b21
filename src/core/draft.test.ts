import { changeDraftField, EMPTY_DRAFT, hasDraftInput, type Draft } from './draft';

const SECRET = 'JBSWY3DPEHPK3PXP';
const URI = `otpauth://totp/Shop:ann?issuer=Shop&secret=${SECRET}`;
const UNLABELED_URI = `otpauth://totp/?secret=${SECRET}`;

const NAMED_DRAFT = changeDraftField(EMPTY_DRAFT, 'name', 'Router');
const PREFILLED_DRAFT = changeDraftField(EMPTY_DRAFT, 'secret', URI);

function typeSecret(text: string): Draft {
  return [...text].reduce(
    (draft, character) => changeDraftField(draft, 'secret', draft.values.secret + character),
    EMPTY_DRAFT,
  );
}

describe('hasDraftInput', () => {
  test('returns false for an empty draft', () => {
    expect(hasDraftInput(EMPTY_DRAFT)).toBe(false);
  });

  test.each(['name', 'accountName', 'secret'] as const)('returns true for text in %s', (field) => {
    expect(hasDraftInput(changeDraftField(EMPTY_DRAFT, field, 'a'))).toBe(true);
  });
});

describe('a pasted URI', () => {
  test.each(['name', 'accountName', 'secret'] as const)('fills the form from %s', (field) => {
    expect(changeDraftField(EMPTY_DRAFT, field, URI)).toMatchObject({
      isPrefilled: true,
      values: { name: 'Shop', accountName: 'ann', issuer: 'Shop', secret: SECRET },
    });
  });

  test('with a label keeps the typed name', () => {
    expect(changeDraftField(NAMED_DRAFT, 'secret', URI).values.name).toBe('Router');
  });

  test('replaces the name of an earlier URI after the secret was cleared', () => {
    const draft = changeDraftField(PREFILLED_DRAFT, 'secret', '');
    const uri = `otpauth://totp/Bank?secret=${SECRET}`;

    expect(changeDraftField(draft, 'secret', uri).values.name).toBe('Bank');
  });

  test('without a label keeps the typed name', () => {
    expect(changeDraftField(NAMED_DRAFT, 'secret', UNLABELED_URI).values.name).toBe('Router');
  });

  test('without a label drops the name of an earlier URI', () => {
    expect(changeDraftField(PREFILLED_DRAFT, 'secret', UNLABELED_URI).values.name).toBe('');
  });

  test('that is refused moves from the name to the secret, with its error', () => {
    const uri = `${URI}&digits=8`;

    expect(changeDraftField(NAMED_DRAFT, 'name', uri)).toMatchObject({
      values: { name: 'Router', secret: uri },
      errors: { secret: { code: 'unsupportedParameters' } },
    });
  });

  test('of a website is an ordinary name', () => {
    const url = 'https://example.com';

    expect(changeDraftField(EMPTY_DRAFT, 'name', url).values.name).toBe(url);
  });
});

describe('a typed URI', () => {
  test('stays as typed, although a prefix of it already parses', () => {
    expect(typeSecret(URI + SECRET).values.secret).toBe(URI + SECRET);
  });

  test('stays as typed when its last character is deleted', () => {
    const draft = changeDraftField(typeSecret(`${URI}A`), 'secret', URI);

    expect(draft.values.secret).toBe(URI);
  });
});

describe('changing the secret', () => {
  test('drops the issuer of the previous one', () => {
    expect(changeDraftField(PREFILLED_DRAFT, 'secret', 'A').values.issuer).toBeNull();
  });

  test('clears the duplicate message', () => {
    const draft = { ...PREFILLED_DRAFT, errors: { duplicateEntryName: 'Shop' } };

    expect(changeDraftField(draft, 'secret', 'A').errors).toEqual({});
  });
});

test('changing the name keeps the issuer', () => {
  expect(changeDraftField(PREFILLED_DRAFT, 'name', 'Work').values.issuer).toBe('Shop');
});

test.each([
  { field: 'name', error: 'nameTooLong' },
  { field: 'accountName', error: 'accountNameTooLong' },
  { field: 'secret', error: { code: 'inputTooLong' } },
] as const)('4,097 characters leave $field unchanged and set its error', ({ field, error }) => {
  expect(changeDraftField(PREFILLED_DRAFT, field, 'A'.repeat(4097))).toMatchObject({
    values: PREFILLED_DRAFT.values,
    errors: { [field]: error },
  });
});
