import fc from 'fast-check';

import { INVARIANTS, type Violation } from './history';
import { operationsArbitrary, type Operation } from './operations';
import { simulate } from './simulate';

const RUN_COUNT = 100;
const SEED = 1;

/** The tests draw the same runs, so each run is simulated once. */
const violationsByRun = new Map<string, Violation[]>();

async function getViolations(operations: readonly Operation[]): Promise<Violation[]> {
  const key = JSON.stringify(operations);
  const violations = violationsByRun.get(key) ?? (await simulate(operations));
  violationsByRun.set(key, violations);
  return violations;
}

test.each(Object.entries(INVARIANTS))('invariant %s: %s', async (invariantKey) => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const violations = await getViolations(operations);

    expect(violations.filter(({ invariant }) => invariant === Number(invariantKey))).toEqual([]);
  });

  await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
});
