import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '../../src/core/time';
import { LIGHT_COLORS } from '../../src/ui/tokens';
import {
  advanceTime,
  launchApp,
  launchLockedApp,
  performAction,
  relaunchApp,
  performActionWithoutTimers,
  START_TIME,
  type RunningApp,
} from '../support/launchApp';
import { getDialogTitle, getRow } from '../support/screenQueries';
import { GITHUB, SHOP_SECRET, SHOP_URI, SLACK, TWO_ENTRIES } from '../support/testEntries';
import { getDisplayedCode, getExpectedCode, NEXT_PERIOD_TIME } from '../support/totpOracle';
import {
  addEntry,
  answerPrompt,
  leaveAndReturn,
  openDetail,
  openManualForm,
  pressButton,
  pressElement,
  selectTab,
  setSwitch,
} from '../support/userActions';

function launchAtSecond(second: number, entries = TWO_ENTRIES): Promise<RunningApp> {
  return launchApp({
    entries,
    arrange: ({ clock }) => clock.setTime(START_TIME + second * SECOND_MS),
  });
}

describe('tapping a row', () => {
  test('copies its code, without the space, for 60 seconds', async () => {
    const { clipboard } = await launchApp({ entries: TWO_ENTRIES });

    await pressElement(getRow('Slack'));

    expect(clipboard.writes).toEqual([{ text: getExpectedCode(SLACK), expirySeconds: 60 }]);
  });

  test('confirms with a haptic', async () => {
    const { haptics } = await launchApp({ entries: TWO_ENTRIES });

    await pressElement(getRow('Slack'));

    expect(haptics.playedFeedback).toEqual(['success']);
  });

  test('turns its code green', async () => {
    await launchApp({ entries: TWO_ENTRIES });

    await pressElement(getRow('Slack'));

    expect(screen.getByText(getDisplayedCode(SLACK))).toHaveStyle({ color: LIGHT_COLORS.success });
  });

  test('shows the toast for 2 seconds', async () => {
    await launchApp({ entries: TWO_ENTRIES });
    await performActionWithoutTimers(() => fireEvent.press(getRow('Slack')));

    await advanceTime(1999);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.queryByText('Copied')).toBeNull();
  });

  test('copies the visible code also in its last second', async () => {
    const { clipboard } = await launchAtSecond(29);

    await pressElement(getRow('Slack'));

    expect(clipboard.getText()).toBe(getExpectedCode(SLACK));
  });

  test('reports a failed copy instead of "Copied"', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    app.clipboard.setWriteFailing(true);

    await pressElement(getRow('Slack'));

    expect(getDialogTitle(app)).toBe('Couldn’t copy the code');
    expect(screen.queryByText('Copied')).toBeNull();
  });
});

describe('the next code', () => {
  test('appears for the last 10 seconds', async () => {
    await launchAtSecond(19);
    const nextCode = getDisplayedCode(SLACK, NEXT_PERIOD_TIME);
    expect(screen.queryByText(nextCode)).toBeNull();

    await advanceTime(SECOND_MS);

    expect(screen.getByText(nextCode)).toBeOnTheScreen();
  });

  test('is copied by a tap', async () => {
    const { clipboard } = await launchAtSecond(20, [SLACK]);

    await pressButton(/^Copy next code/);

    expect(clipboard.getText()).toBe(getExpectedCode(SLACK, NEXT_PERIOD_TIME));
  });
});

describe('auto-copy', () => {
  test.each([
    { secondsLeft: 3, period: 'current', timeMs: START_TIME },
    { secondsLeft: 2, period: 'next', timeMs: NEXT_PERIOD_TIME },
    { secondsLeft: 1, period: 'next', timeMs: NEXT_PERIOD_TIME },
  ])('copies the $period code with $secondsLeft s left', async ({ secondsLeft, timeMs }) => {
    const { clipboard } = await launchAtSecond(30 - secondsLeft, [GITHUB]);

    expect(clipboard.getText()).toBe(getExpectedCode(GITHUB, timeMs));
  });

  test('fires when a detail opens', async () => {
    const { clipboard } = await launchApp({ entries: TWO_ENTRIES });

    await openDetail('Slack');

    expect(clipboard.getText()).toBe(getExpectedCode(SLACK));
  });

  test('copies the next code when a detail opens with 2 s left', async () => {
    const { clipboard } = await launchAtSecond(28);

    await openDetail('Slack');

    expect(clipboard.getText()).toBe(getExpectedCode(SLACK, NEXT_PERIOD_TIME));
  });

  test('fires once per unlock, and not for a new period', async () => {
    const app = await launchAtSecond(26, [GITHUB]);

    await advanceTime(5 * SECOND_MS);
    await leaveAndReturn(app);

    expect(app.clipboard.writes.map(({ text }) => text)).toEqual([
      getExpectedCode(GITHUB),
      getExpectedCode(GITHUB, NEXT_PERIOD_TIME),
    ]);
  });
});

describe('auto-copy does not fire', () => {
  test('on an unlock with two entries', async () => {
    const { clipboard } = await launchApp({ entries: TWO_ENTRIES });

    expect(clipboard.writes).toEqual([]);
  });

  test('when the first entry is added', async () => {
    const { clipboard } = await launchApp();

    await addEntry('Shop', SHOP_SECRET);

    expect(clipboard.writes).toEqual([]);
  });

  test('in a detail while the setting is off', async () => {
    const { clipboard } = await launchApp({ entries: TWO_ENTRIES });
    await selectTab('Settings');
    await setSwitch('Auto-copy', false);
    await selectTab('Codes');

    await openDetail('Slack');

    expect(clipboard.writes).toEqual([]);
  });

  test('at a launch after the setting was turned off', async () => {
    const app = await launchApp({ entries: [GITHUB] });
    await selectTab('Settings');
    await setSwitch('Auto-copy', false);

    const { clipboard } = await relaunchApp(app);

    expect(clipboard.writes).toEqual([]);
  });

  test('when the unlock returns to Add Entry', async () => {
    const app = await launchApp({ entries: [GITHUB] });
    await openManualForm();
    app.clipboard.setText(SHOP_SECRET);

    await leaveAndReturn(app);

    expect(app.clipboard.getText()).toBe(SHOP_SECRET);
  });

  test('when the unlock opens a link', async () => {
    const { clipboard } = await launchApp({
      entries: [GITHUB],
      arrange: ({ links }) => links.setInitialUrl(SHOP_URI),
    });

    expect(clipboard.writes).toEqual([]);
  });

  test('when Add Entry opens before the secret has loaded', async () => {
    const app = await launchLockedApp({ entries: [GITHUB] });
    app.keychain.setDelay(500);
    await answerPrompt(app, 'succeeded');

    await openManualForm();
    await advanceTime(2 * SECOND_MS);

    expect(app.clipboard.writes).toEqual([]);
  });

  test('behind the Paywall', async () => {
    const { clipboard } = await launchApp({ entries: [GITHUB], elapsedTrialDays: 8 });

    expect(clipboard.writes).toEqual([]);
  });

  test('if the trial ended while the app was in the background', async () => {
    const app = await launchApp({ entries: [GITHUB] });
    await performAction(app.appLifecycle.moveToBackground);
    app.clock.shiftTime(7 * DAY_MS);
    app.clipboard.setText('Other text');

    await performAction(app.appLifecycle.moveToForeground);

    expect(app.clipboard.getText()).toBe('Other text');
  });
});
