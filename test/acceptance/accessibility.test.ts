import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';
import Animated from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';

import { SECOND_MS } from '../../src/core/time';
import { Toast } from '../../src/ui/Toast';
import { advanceTime, launchApp, performAction, type RunningApp } from '../support/launchApp';
import { listControls, listLowContrastTexts } from '../support/renderedTree';
import { getRow, queryHeading } from '../support/screenQueries';
import { GITHUB, SHOP_SECRET, SLACK, TWO_ENTRIES } from '../support/testEntries';
import { getExpectedCode } from '../support/totpOracle';
import {
  addEntry,
  deleteEntry,
  enterText,
  expireTrial,
  openDetail,
  openSettingsRow,
  pressButton,
  pressElement,
  revealSecret,
  runRowAction,
  scanCodes,
  selectTab,
  sendKeyCommand,
  shiftClock,
} from '../support/userActions';

describe('a row', () => {
  test('reads as name, account, single digits and the seconds left', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });

    await shiftClock(app, 28 * SECOND_MS);

    const digits = [...getExpectedCode(GITHUB)].join(' ');
    expect(getRow('GitHub')).toHaveAccessibleName(`GitHub, ann, ${digits}, 1 second left`);
  });

  test('has Copy, Details, Rename and Delete as actions', async () => {
    await launchApp({ entries: TWO_ENTRIES });

    expect(getRow('GitHub').props.accessibilityActions).toEqual([
      { name: 'copy', label: 'Copy' },
      { name: 'details', label: 'Details' },
      { name: 'rename', label: 'Rename' },
      { name: 'delete', label: 'Delete' },
    ]);
  });

  test('opens its detail with the Details action', async () => {
    await launchApp({ entries: TWO_ENTRIES });

    await runRowAction('Slack', 'details');

    expect(queryHeading('Slack')).toBeOnTheScreen();
  });

  test('announces "Copied" for each Copy action, and no tick', async () => {
    await launchApp({ entries: TWO_ENTRIES });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await runRowAction('Slack', 'copy');
    await runRowAction('Slack', 'copy');
    await advanceTime(3 * SECOND_MS);

    expect(announce.mock.calls).toEqual([['Copied'], ['Copied']]);
  });
});

test('an inline error is announced', async () => {
  await launchApp();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await addEntry('Shop', '');

  expect(announce.mock.calls).toEqual([['The secret is missing']]);
});

describe.each([
  { isEnabled: false, stackAnimation: 'default', hasFade: true },
  { isEnabled: true, stackAnimation: 'none', hasFade: false },
])('with Reduce Motion set to $isEnabled', ({ isEnabled, stackAnimation, hasFade }) => {
  function launchWithSetting(): Promise<RunningApp> {
    return launchApp({
      entries: TWO_ENTRIES,
      arrange: ({ display }) => display.isReduceMotionEnabled.setValue(isEnabled),
    });
  }

  test(`a pushed screen has the animation "${stackAnimation}"`, async () => {
    await launchWithSetting();

    await openDetail('Slack');

    const pushedScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
    expect(pushedScreen?.props.stackAnimation).toBe(stackAnimation);
  });

  test(`hasFade of the toast is ${hasFade}`, async () => {
    await launchWithSetting();

    await pressElement(getRow('Slack'));

    const { style } = screen.UNSAFE_getByType(Toast).findByType(Animated.View).props;
    expect('animationName' in StyleSheet.flatten(style)).toBe(hasFade);
  });
});

/** Each function starts on Codes, with two entries and a trial that is about to end. */
const SCREENS: [string, (app: RunningApp) => Promise<unknown>][] = [
  ['Lock', (app) => sendKeyCommand(app, 'lock')],
  ['Codes with a next code', (app) => shiftClock(app, 25 * SECOND_MS)],
  ['Codes with a search', () => enterText('Search', 'bank')],
  [
    'Codes with a copied new row',
    () => addEntry('Shop', SHOP_SECRET).then(() => pressElement(getRow('Shop'))),
  ],
  [
    'Codes with a sidebar',
    (app) => performAction(() => app.display.setWindowMetrics({ width: 1194 })),
  ],
  ['Scan with a refusal', (app) => scanCodes(app, 'https://example.com')],
  ['Manual with errors', () => addEntry('Slack', '0')],
  ['Manual with a duplicate', () => addEntry('Chat', SLACK.secret)],
  ['Detail', () => openDetail('GitHub').then(revealSecret)],
  ['Edit Entry', () => runRowAction('GitHub', 'rename')],
  ['Settings', () => selectTab('Settings')],
  ['Export', () => openSettingsRow('Export CSV')],
  [
    'Recently Deleted',
    (app) => deleteEntry(app, 'Slack').then(() => openSettingsRow(/^Recently Deleted/)),
  ],
  ['Paywall', (app) => expireTrial(app).then(() => pressButton('Restore'))],
];

describe.each(SCREENS)('%s', (_screenName, openScreen) => {
  async function launchInColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    jest.mocked(useColorScheme).mockReturnValue(colorScheme);
    await openScreen(await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 6 }));
  }

  test('gives every control a role and a label', async () => {
    await launchInColorScheme('light');

    const controls = listControls();

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  });

  test.each(['light', 'dark'] as const)(
    'has a text contrast of 4.5:1 in %s',
    async (colorScheme) => {
      await launchInColorScheme(colorScheme);

      expect(listLowContrastTexts()).toEqual([]);
    },
  );
});
