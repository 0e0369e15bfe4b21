import { createHmac } from 'node:crypto';

import { base32nopad } from '@scure/base';
import fc from 'fast-check';

import {
  createCodeGenerator,
  formatCode,
  getAutoCopyTimeStep,
  getRemainingSeconds,
  getTimeStep,
} from './totp';

/** The ASCII key `12345678901234567890` of RFC 6238, appendix B. */
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

function computeCodeWithNodeCrypto(key: Uint8Array, timeStep: number): string {
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(timeStep));
  const digest = createHmac('sha1', key).update(counter).digest();
  const value = digest.readUInt32BE(digest[19] % 16) % 2 ** 31;
  return `000000${value}`.slice(-6);
}

describe('createCodeGenerator', () => {
  // The SHA-1 rows of RFC 6238, appendix B: the last six of their eight digits.
  test.each([
    [59, '287082'],
    [1111111109, '081804'],
    [1111111111, '050471'],
    [1234567890, '005924'],
    [2000000000, '279037'],
    [20000000000, '353130'],
  ])('returns the RFC 6238 code at %i seconds', (unixSeconds, expectedCode) => {
    expect(createCodeGenerator(RFC_SECRET)(getTimeStep(unixSeconds))).toBe(expectedCode);
  });

  test('agrees with node:crypto for any key and sequence of time steps', () => {
    const keys = fc.uint8Array({ minLength: 10, maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(keys, fc.array(fc.maxSafeNat(), { minLength: 2 }), (key, timeSteps) => {
        const generateCode = createCodeGenerator(base32nopad.encode(key));

        expect(timeSteps.map(generateCode)).toEqual(
          timeSteps.map((timeStep) => computeCodeWithNodeCrypto(key, timeStep)),
        );
      }),
      { seed: 6238, numRuns: 500 },
    );
  });

  test('is not affected by the generator of another secret', () => {
    const generateCode = createCodeGenerator(RFC_SECRET);

    createCodeGenerator('JBSWY3DPEHPK3PXP')(2 ** 40);

    expect(generateCode(1)).toBe('287082');
  });
});

test.each([
  [0, 0],
  [29, 0],
  [29.999, 0],
  [30, 1],
])('getTimeStep maps %d seconds to time step %i', (unixSeconds, expectedTimeStep) => {
  expect(getTimeStep(unixSeconds)).toBe(expectedTimeStep);
});

test.each([
  [0, 30],
  [25, 5],
  [29.999, 1],
  [30, 30],
])('getRemainingSeconds at %d seconds is %i', (unixSeconds, expectedSeconds) => {
  expect(getRemainingSeconds(unixSeconds)).toBe(expectedSeconds);
});

describe('getAutoCopyTimeStep', () => {
  test('returns the current time step with 3 seconds left', () => {
    expect(getAutoCopyTimeStep(57)).toBe(1);
  });

  test('returns the next time step with 2 seconds left', () => {
    expect(getAutoCopyTimeStep(58)).toBe(2);
  });
});

test('formatCode separates two groups of three digits', () => {
  expect(formatCode('005924')).toBe('005 924');
});
