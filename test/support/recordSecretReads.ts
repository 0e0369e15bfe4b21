import { SECRET_REF_PREFIX } from '../../src/core/entry';
import type { FakeServices } from '../fakes/createFakeServices';
import type { KeychainCall } from '../fakes/keychain';

/** Appends every later keychain read of a secret to `reads`, and returns that array. */
export function recordSecretReads(
  { keychain }: FakeServices,
  reads: KeychainCall[] = [],
): KeychainCall[] {
  keychain.calls.intercept((call) => {
    if (call.method === 'getItem' && call.key?.startsWith(SECRET_REF_PREFIX)) reads.push(call);
    return null;
  });
  return reads;
}
