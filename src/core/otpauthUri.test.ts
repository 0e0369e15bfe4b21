import fc from 'fast-check';
import { URI } from 'otpauth';

import { formatOtpauthUri, parseOtpauthUri } from './otpauthUri';
import { cleanText } from './text';

const SECRET = 'JBSWY3DPEHPK3PXP';

function createUri(label: string, query = ''): string {
  return `otpauth://totp/${label}?secret=${SECRET}${query}`;
}

describe('parseOtpauthUri', () => {
  test.each([
    ['AT&T:ann', '&issuer=AT&T', 'AT&T', 'ann'],
    ['AT%26T%3Aann', '&issuer=AT&T&digits=6', 'AT&T', 'ann'],
    ['A&B&C:ann', '&issuer=A&B&C', 'A&B&C', 'ann'],
    ['AT&amp;T:ann', '&amp;issuer=AT&amp;T', 'AT&T', 'ann'],
    ['AT&T:ann', '&issuer=AT&digits=6', 'AT', 'ann'],
    ['Shop:ann', '&issuer=%20', 'Shop', 'ann'],
    ['Shop:ann', '&issuer=&ISSUER=Store', 'Store', 'ann'],
    ['Shop : ann', '&issuer=Shop', 'Shop', 'ann'],
    ['Shopping:ann', '&issuer=Shop', 'Shop', 'ann'],
    ['Shop:arn:user/ann', '', 'Shop', 'arn:user/ann'],
    ['Shop', '&issuer=Shop', 'Shop', 'Shop'],
    ['host:8443', '&issuer=host:8443', 'host:8443', 'host:8443'],
    [':ann', '', null, 'ann'],
    ['', '&issuer=Shop', 'Shop', null],
    ['C++:ann', '&issuer=C%2B%2B', 'C++', 'ann'],
    ['Why?Not:ann', '', 'Why?Not', 'ann'],
    ['ann?', '', null, 'ann?'],
    ['ann', '&issuer=Why?&image=https://example.com/logo?size=2', 'Why?', 'ann'],
    ['Caf%E9%20Bar:50%25%', '', 'Caf%E9 Bar', '50%%'],
    ['%C0%AF%F0%9F%98%80', '', null, '%C0%AF😀'],
    ['My%0AShop:ann%E2%80%AEb', '', 'My Shop', 'ann b'],
  ])('reads the names in the label %j with the query %j', (label, query, issuer, accountName) => {
    expect(parseOtpauthUri(createUri(label, query))).toEqual({
      ok: true,
      value: { secret: SECRET, issuer, accountName },
    });
  });

  test.each([
    `\u200E\uFEFF ${createUri('ann', '&period=30')}\u200B\0\r\n`,
    `otpauth://totp/ann?SECRET=${SECRET}`,
    `otpauth://totp/ann?&secret=${SECRET}&`,
    `otpauth://totp/ann?issuer&secret=${SECRET}`,
    `otpauth://totp/ann?\nsecret=JBSWY3DP\nEHPK3PXP`,
    `otpauth://totp/ann?secret=${SECRET}%3D%3D`,
    createUri('ann', `&secret=${SECRET.toLowerCase()}`),
    createUri('ann', '&period=30&period=30'),
    createUri('ann', '&algorithm=HMAC_SHA_1&digits=NULL&counter=0&encoder='),
    createUri('ann', '&__proto__=1&constructor=2'),
  ])('reads the secret of %j', (uri) => {
    expect(parseOtpauthUri(uri)).toMatchObject({ ok: true, value: { secret: SECRET } });
  });

  test.each([
    '&PERIOD=60',
    '&period=60&period=30',
    '&period=30s',
    '&%70eriod=60',
    '&per\niod=60',
    '&amp;amp;period=60',
    '&digits=6.5',
    '&algorithm=SHA-512',
    '&algorithm=SHA128',
    '&algorithm=MD5',
    '&Encoder=Steam',
    '&t0=15',
    '&secret=GEZDGNBVGY3TQOJQ',
  ])('returns unsupportedParameters for %j', (query) => {
    expect(parseOtpauthUri(createUri('ann', query))).toEqual({
      ok: false,
      error: 'unsupportedParameters',
    });
  });

  test.each(['HOTP', 'steam', 'totp2', ''])('returns unsupportedParameters for type %j', (type) => {
    expect(parseOtpauthUri(`otpauth://${type}/ann?secret=${SECRET}`)).toEqual({
      ok: false,
      error: 'unsupportedParameters',
    });
  });

  test.each([
    'OTPAUTH-MIGRATION://offline?data=AA',
    `${createUri('ann')} ${createUri('ben')}`,
    `${createUri('ann')}${createUri('ben')}`,
    `My codes:\r\n${createUri('ann')}\r\n${createUri('ben')}`,
  ])('returns bulkImport for %j', (text) => {
    expect(parseOtpauthUri(text)).toEqual({ ok: false, error: 'bulkImport' });
  });

  test.each(['', SECRET, `https://example.com/qr?data=${createUri('ann')}`])(
    'returns notOtpauth for %j',
    (text) => {
      expect(parseOtpauthUri(text)).toEqual({ ok: false, error: 'notOtpauth' });
    },
  );

  test('names the invalid character of the secret', () => {
    expect(parseOtpauthUri(createUri('ann', '#top'))).toEqual({
      ok: false,
      error: 'invalidSecret',
      character: '#',
    });
  });
});

describe('formatOtpauthUri', () => {
  const unit = fc.oneof(
    fc.constantFrom(':', '&', '?', '=', '+', '%', '#', '/', ' ', '%3A', '&amp;', 'null'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const names = fc.string({ unit }).map(cleanText).filter(Boolean);
  const entries = fc.record({
    name: names,
    accountName: fc.option(names),
    secret: fc.stringMatching(/^(?:[A-Z2-7]{8}){2,13}$/),
  });

  test('uses the name as the issuer', () => {
    expect(
      formatOtpauthUri({ name: 'My Shop', accountName: 'a@example.com', secret: SECRET }),
    ).toBe(
      `otpauth://totp/My%20Shop:a%40example.com?secret=${SECRET}&issuer=My%20Shop&algorithm=SHA1&digits=6&period=30`,
    );
  });

  test('is reversed by parseOtpauthUri', () => {
    fc.assert(
      fc.property(entries, (entry) => {
        expect(parseOtpauthUri(formatOtpauthUri(entry))).toEqual({
          ok: true,
          value: { secret: entry.secret, issuer: entry.name, accountName: entry.accountName },
        });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('is read back by the otpauth package', () => {
    fc.assert(
      fc.property(entries, (entry) => {
        const { secret, issuer } = URI.parse(formatOtpauthUri(entry));

        expect([secret.base32, issuer]).toEqual([entry.secret, entry.name]);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});
