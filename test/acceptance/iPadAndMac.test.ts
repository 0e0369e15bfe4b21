import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/core/time';
import { createFakeDevice } from '../fakes/device';
import { advanceTime, launchApp, performAction, type RunningApp } from '../support/launchApp';
import {
  getButton,
  getDialogTitle,
  getFormValues,
  listRowTitles,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { SHOP_SECRET, TWO_ENTRIES } from '../support/testEntries';
import {
  chooseDialogAction,
  fillManualForm,
  openDetail,
  pressButton,
  runRowAction,
  selectTab,
  sendKeyCommand,
  shiftClock,
} from '../support/userActions';

function launchOnMac(): Promise<RunningApp> {
  return launchApp({
    device: createFakeDevice({ isMac: true, biometryType: 'touchId' }),
    entries: TWO_ENTRIES,
    arrange: ({ display }) => display.setWindowMetrics({ width: 1194, height: 834 }),
  });
}

describe('the sidebar', () => {
  test('replaces the tab bar from 700 points', async () => {
    const { display } = await launchApp({
      arrange: (app) => app.display.setWindowMetrics({ width: 699 }),
    });
    expect(screen.queryByText('Authenticator')).toBeNull();

    await performAction(() => display.setWindowMetrics({ width: 700 }));

    expect(screen.getByText('Authenticator')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Settings')).toHaveLength(1);
  });

  test('leads from a detail to Settings', async () => {
    await launchOnMac();
    await openDetail('GitHub');

    await selectTab('Settings');

    expect(queryHeading('Settings')).toBeOnTheScreen();
    expect(getButton('Settings')).toBeSelected();
  });
});

describe('key commands', () => {
  test.each(['Codes', 'Settings'] as const)('⌘F focuses the search from %s', async (tabName) => {
    const app = await launchOnMac();
    await selectTab(tabName);
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await sendKeyCommand(app, 'search');

    expect(focus.mock.contexts).toMatchObject([{ props: { 'aria-label': 'Search' } }]);
    expect(queryHeading('Codes')).toBeOnTheScreen();
  });

  test('⌘N opens Add Entry, on Manual on a Mac', async () => {
    const app = await launchOnMac();

    await sendKeyCommand(app, 'addEntry');

    expect(getButton('Manual')).toBeSelected();
  });

  test('⌘N keeps an open draft', async () => {
    const app = await launchOnMac();
    await fillManualForm('Shop', SHOP_SECRET);

    await sendKeyCommand(app, 'addEntry');

    expect(getFormValues().name).toBe('Shop');
  });

  test('⌘, opens Settings', async () => {
    const app = await launchOnMac();

    await sendKeyCommand(app, 'settings');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('⌘, asks before it discards a draft', async () => {
    const app = await launchOnMac();
    await fillManualForm('Shop', SHOP_SECRET);

    await sendKeyCommand(app, 'settings');
    await chooseDialogAction(app, 'Discard');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('⌘, closes an empty Add Entry and opens Settings', async () => {
    const app = await launchOnMac();
    await sendKeyCommand(app, 'addEntry');

    await sendKeyCommand(app, 'settings');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('⌘L locks without prompting again', async () => {
    const app = await launchOnMac();

    await sendKeyCommand(app, 'lock');

    expect(queryButton('Unlock')).toBeEnabled();
    expect(app.deviceAuthentication.prompt.requests).toHaveLength(1);
  });

  test('⌘L closes an open dialog', async () => {
    const app = await launchOnMac();
    await runRowAction('GitHub', 'delete');

    await sendKeyCommand(app, 'lock');

    expect(getDialogTitle(app)).toBeUndefined();
  });

  test('⌘N is ignored while locked', async () => {
    const app = await launchOnMac();
    await sendKeyCommand(app, 'lock');

    await sendKeyCommand(app, 'addEntry');
    await pressButton('Unlock');

    expect(listRowTitles()).toHaveLength(2);
  });
});

describe('the idle lock', () => {
  test('locks a Mac after 5 minutes without input', async () => {
    const app = await launchOnMac();
    await shiftClock(app, 5 * MINUTE_MS - 2 * SECOND_MS);
    expect(queryButton('Unlock')).toBeNull();

    await advanceTime(SECOND_MS);

    expect(queryButton('Unlock')).toBeEnabled();
  });

  test('is postponed by input', async () => {
    const app = await launchOnMac();
    await shiftClock(app, 4 * MINUTE_MS);

    await performAction(app.userInput.reportActivity);
    await shiftClock(app, 4 * MINUTE_MS);

    expect(listRowTitles()).toHaveLength(2);
  });

  test('is not postponed by the input that wakes the Mac', async () => {
    const app = await launchOnMac();
    app.clock.shiftTime(60 * MINUTE_MS);

    await performAction(app.userInput.reportActivity);

    expect(queryButton('Unlock')).toBeEnabled();
  });

  test('starts again at the next unlock', async () => {
    const app = await launchOnMac();
    await shiftClock(app, 5 * MINUTE_MS);

    await pressButton('Unlock');
    await shiftClock(app, 4 * MINUTE_MS);

    expect(listRowTitles()).toHaveLength(2);
  });

  test('does not apply to an iPhone', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });

    await shiftClock(app, 60 * MINUTE_MS);

    expect(listRowTitles()).toHaveLength(2);
  });
});

test('Scan offers an image file on a Mac', async () => {
  await launchOnMac();
  await pressButton('Add Entry');

  await selectTab('Scan');

  expect(queryButton('Choose an image file')).toBeOnTheScreen();
});
