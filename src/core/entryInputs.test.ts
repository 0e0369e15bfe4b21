import entryInputs from '../../test/fixtures/entryInputs.json';
import { validateEntryForm } from './entryForm';
import { parseOtpauthUri } from './otpauthUri';
import { parseSecret } from './secret';
import { createCodeGenerator, getTimeStep } from './totp';

// The inputs are model-written, and their codes were computed with oathtool.
const validInputs = entryInputs.filter(({ expected }) => !('error' in expected));
const invalidInputs = entryInputs.filter(({ expected }) => 'error' in expected);

test.each(validInputs.filter(({ kind }) => kind === 'uri'))(
  'parses the URI $id',
  ({ input, expected: { secret, issuer, accountName } }) => {
    expect(parseOtpauthUri(input)).toEqual({ ok: true, value: { secret, issuer, accountName } });
  },
);

test.each(validInputs)('accepts $id in the secret field', ({ input, expected }) => {
  const { secret, issuer, accountName } = expected;

  expect(validateEntryForm({ name: 'Test', accountName: '', secret: input, issuer: null })).toEqual(
    { ok: true, value: { name: 'Test', secret, issuer, accountName } },
  );
});

test.each(validInputs)('computes the code of $id', ({ expected }) => {
  const generateCode = createCodeGenerator(expected.secret as string);

  expect(generateCode(getTimeStep(1111111109))).toBe(expected.codeAt1111111109);
});

test.each(invalidInputs)('refuses $id with $expected.error', ({ kind, input, expected }) => {
  const parse = kind === 'uri' ? parseOtpauthUri : parseSecret;

  expect(parse(input)).toMatchObject({ ok: false, error: expected.error });
});
