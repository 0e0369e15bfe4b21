import type { FaultPlan, Operation } from './operations';
import { simulate } from './simulate';

const KEYCHAIN_FAILURE: FaultPlan = { type: 'fail', service: 'keychain', skippedCallCount: 0 };

/** Minimized runs that once violated an invariant. */
const RUNS: Record<string, Operation[]> = {
  'a toggle after a failed load does not sync the storage that has not loaded': [
    { deviceIndex: 0, action: { type: 'add' } },
    { deviceIndex: 1, action: { type: 'reinstall' }, fault: KEYCHAIN_FAILURE },
    {
      deviceIndex: 1,
      action: { type: 'setSyncEnabled', isEnabled: true },
      fault: KEYCHAIN_FAILURE,
    },
    { deviceIndex: 0, action: { type: 'rename', entryIndex: 0 } },
  ],
};

test.each(Object.entries(RUNS))('%s', async (_, operations) => {
  expect(await simulate(operations)).toEqual([]);
});
