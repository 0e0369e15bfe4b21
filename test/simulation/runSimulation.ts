import { parseArgs } from 'node:util';

import fc from 'fast-check';

import { operationsArbitrary } from './operations';
import { simulate } from './simulate';

function parseInteger(name: string, text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value) || value < 1) {
    throw new Error(`Expected --${name} to be a positive integer, received ${text}`);
  }
  return value;
}

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      runs: { type: 'string', default: '1000' },
      seed: { type: 'string', default: String(Date.now() % 2 ** 31) },
    },
  });
  const numRuns = parseInteger('runs', values.runs);
  const seed = parseInteger('seed', values.seed);
  console.log(`Simulating ${numRuns} runs with --seed ${seed}`);

  const property = fc.asyncProperty(
    operationsArbitrary,
    async (operations) => (await simulate(operations)).length === 0,
  );
  const result = await fc.check(property, { numRuns, seed });
  if (result.counterexample === null) {
    console.log(`All invariants held in ${result.numRuns} runs`);
    return;
  }

  const [operations] = result.counterexample;
  process.exitCode = 1;
  console.error(`Run ${result.numRuns} failed. The minimized operations are:`);
  for (const operation of operations) console.error(`  ${JSON.stringify(operation)},`);
  for (const { invariant, message } of await simulate(operations)) {
    console.error(`Invariant ${invariant}: ${message}`);
  }
}

void runSimulation();
