import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/core/time';
import { generateEntries } from '../fakes/sampleEntries';
import {
  advanceTime,
  launchApp,
  launchLockedApp,
  launchScenario,
  performAction,
  type RunningApp,
} from '../support/launchApp';
import { recordSecretReads } from '../support/recordSecretReads';
import { CODE_PATTERN, listRowTitles } from '../support/screenQueries';
import { TWO_ENTRIES } from '../support/testEntries';
import {
  answerPrompt,
  leaveAndReturn,
  openDetail,
  sendKeyCommand,
  shiftClock,
} from '../support/userActions';

const ENTRIES = generateEntries(40);

/** Launches and waits until the work that follows an unlock has ended. */
async function launchIdleApp(): Promise<RunningApp> {
  const app = await launchApp({ entries: ENTRIES });
  await advanceTime(SECOND_MS);
  return app;
}

function spyOnHmacs(): jest.SpyInstance {
  const prototype = Object.getPrototypeOf(hmac.create(sha1, new Uint8Array(10)));
  return jest.spyOn(prototype, 'digestInto').mockClear();
}

/** An element receives a new `props` object each time that its parent renders. */
function listStaticProps(): unknown[] {
  const elements = [screen.UNSAFE_getByType(FlashList), ...screen.getAllByText(/@example\.com$/)];
  return elements.map(({ props }) => props);
}

test('an unlock with 500 entries shows a screen of codes after at most 30 secret reads', async () => {
  const app = await launchLockedApp({ entries: generateEntries(500) });
  const secretReads = recordSecretReads(app);

  await answerPrompt(app, 'succeeded');

  expect(screen.getAllByText(CODE_PATTERN).length).toBeGreaterThanOrEqual(9);
  expect(secretReads.length).toBeLessThanOrEqual(30);
});

describe('timers', () => {
  test('one serves all rows', async () => {
    await launchIdleApp();

    expect(jest.getTimerCount()).toBe(1);
  });

  test('one remains after several unlocks and with a detail open', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await leaveAndReturn(app);
    await leaveAndReturn(app);

    await openDetail('GitHub');
    await advanceTime(3 * SECOND_MS);

    expect(jest.getTimerCount()).toBe(1);
  });

  test('none runs before the first unlock', async () => {
    await launchLockedApp({ entries: TWO_ENTRIES });

    expect(jest.getTimerCount()).toBe(0);
  });

  test.each<[string, (app: RunningApp) => Promise<void>]>([
    ['in the background', (app) => performAction(app.appLifecycle.moveToBackground)],
    ['after a manual lock', (app) => sendKeyCommand(app, 'lock')],
  ])('none runs %s, even with a secret to wait for', async (_situation, lockApp) => {
    const app = await launchScenario('missingSecret');
    await advanceTime(SECOND_MS);

    await lockApp(app);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a tick', () => {
  test('moves the rings and renders neither the list nor the text of a row', async () => {
    await launchIdleApp();
    const propsBefore = new Set(listStaticProps());

    await advanceTime(SECOND_MS);

    expect(screen.getAllByText('28')).toHaveLength(listRowTitles().length);
    expect(listStaticProps().filter((props) => !propsBefore.has(props))).toHaveLength(0);
  });

  test('computes no HMAC', async () => {
    await launchIdleApp();
    const hmacs = spyOnHmacs();

    await advanceTime(3 * SECOND_MS);

    expect(hmacs).not.toHaveBeenCalled();
  });

  test('computes one HMAC per mounted row when the next code appears, and none after it', async () => {
    const app = await launchIdleApp();
    const hmacs = spyOnHmacs();

    await shiftClock(app, 18 * SECOND_MS);
    await advanceTime(2 * SECOND_MS);

    expect(hmacs).toHaveBeenCalledTimes(listRowTitles().length);
  });

  test('computes no HMAC with a detail open', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await openDetail('GitHub');
    await shiftClock(app, 20 * SECOND_MS);
    const hmacs = spyOnHmacs();

    await advanceTime(3 * SECOND_MS);

    expect(hmacs).not.toHaveBeenCalled();
  });
});

describe('a new period', () => {
  test('reuses the next codes and computes no HMAC', async () => {
    const app = await launchIdleApp();
    await shiftClock(app, 27 * SECOND_MS);
    const hmacs = spyOnHmacs();

    await advanceTime(SECOND_MS);

    expect(screen.getAllByText('30')).toHaveLength(listRowTitles().length);
    expect(hmacs).not.toHaveBeenCalled();
  });

  test('that the clock jumps to computes one HMAC per mounted row', async () => {
    const app = await launchIdleApp();
    const hmacs = spyOnHmacs();

    await shiftClock(app, 30 * SECOND_MS);

    expect(hmacs).toHaveBeenCalledTimes(listRowTitles().length);
  });
});
