import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/core/time';
import { FIRST_SCREEN_TIMEOUT_MS } from '../../src/stores/firstScreen';
import { createSampleEntry } from '../fakes/sampleEntries';
import { addRemoteEntries } from '../fakes/seeding';
import { advanceTime, launchApp, performAction } from '../support/launchApp';
import { CODE_PATTERN, listRowTitles, queryButton, queryHeading } from '../support/screenQueries';
import { SHOP_SECRET, SHOP_URI, TWO_ENTRIES } from '../support/testEntries';
import {
  chooseDialogAction,
  enterText,
  expireTrial,
  fillManualForm,
  longPressRow,
  openDetail,
  openLink,
  openSettingsRow,
  pressButton,
  revealSecret,
  runRowAction,
  selectTab,
  sendKeyCommand,
  shiftClock,
} from '../support/userActions';

const PAYWALL_TITLE = 'Your trial has ended';

describe('during the trial', () => {
  test('the empty state gives its length, what stops and the price', async () => {
    await launchApp();

    expect(screen.getByText(/Free for 7 days.* codes need .*\$4\.99/)).toBeOnTheScreen();
  });

  test('the app opens although the store does not answer', async () => {
    await launchApp({ arrange: ({ purchases }) => purchases.setAvailability('hanging') });

    expect(screen.getByText(/codes need a one-time purchase\./)).toBeOnTheScreen();
  });

  test('Settings shows the days left', async () => {
    await launchApp({ elapsedTrialDays: 2 });

    await selectTab('Settings');

    expect(screen.getByText('5 days left in trial')).toBeOnTheScreen();
  });

  test('Codes has no banner with 4 days left', async () => {
    await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 3 });

    expect(queryButton('Buy once')).toBeNull();
  });

  test.each([
    { elapsedTrialDays: 4, text: '3 days left in trial' },
    { elapsedTrialDays: 6, text: '1 day left in trial' },
  ])('the banner says "$text"', async ({ elapsedTrialDays, text }) => {
    await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a purchase from the banner removes it', async () => {
    await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 6 });

    await pressButton('Buy once');

    expect(screen.queryByText(/left in trial/)).toBeNull();
  });

  test('an unreadable entitlement shows neither codes nor the Paywall until "Try again"', async () => {
    const { keychain } = await launchApp({
      entries: TWO_ENTRIES,
      arrange: (services) =>
        services.keychain.calls.failWhen(({ key }) => /^entitlement/.test(String(key))),
    });
    expect(queryHeading('Couldn’t check your trial or purchase')).toBeOnTheScreen();
    keychain.calls.intercept(null);

    await pressButton('Try again');

    expect(listRowTitles()).toHaveLength(2);
  });
});

describe('when the trial ends', () => {
  function listCodesInTree(): unknown[] {
    return screen.queryAllByText(CODE_PATTERN, { includeHiddenElements: true });
  }

  async function openChangedForm(): Promise<void> {
    await runRowAction('GitHub', 'rename');
    await enterText('Name', 'Work');
  }

  test.each<[string, () => Promise<void>]>([
    ['search results', () => enterText('Search', 'git')],
    ['a detail', () => openDetail('GitHub')],
    ['a revealed secret', () => openDetail('GitHub').then(revealSecret)],
    ['a changed edit form', openChangedForm],
    ['Add Entry', () => fillManualForm('Shop', SHOP_SECRET)],
  ])('the Paywall replaces %s', async (_screenName, openScreen) => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await openScreen();

    await expireTrial(app);

    expect(queryHeading(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(listCodesInTree()).toEqual([]);
  });

  test.each<[string, () => Promise<void>]>([
    ['Trial ended', () => selectTab('Settings')],
    ['Export 2 entries', () => openSettingsRow('Export CSV')],
    ['No deleted entries', () => openSettingsRow('Recently Deleted')],
    ['No data is collected.', () => openSettingsRow('About')],
    ['Check the account', () => openDetail('GitHub').then(() => pressButton('Code not working?'))],
  ])('the screen with "%s" stays open, with no code under it', async (text, openScreen) => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await openScreen();

    await expireTrial(app);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(listCodesInTree()).toEqual([]);
  });

  test.each(['Copy', 'Details', 'Rename'])('%s in an open menu gives no code', async (action) => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await longPressRow('GitHub');
    await expireTrial(app);

    await chooseDialogAction(app, action);

    expect(queryHeading(PAYWALL_TITLE)).toBeOnTheScreen();
    expect(app.clipboard.writes).toEqual([]);
  });

  test.each(['addEntry', 'search'] as const)(
    'the %s command stays on the Paywall',
    async (command) => {
      const app = await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 8 });

      await sendKeyCommand(app, command);

      expect(queryHeading(PAYWALL_TITLE)).toBeOnTheScreen();
    },
  );

  test('a link shows the Paywall although Settings was open', async () => {
    const app = await launchApp({ elapsedTrialDays: 8 });
    await selectTab('Settings');

    await openLink(app, SHOP_URI);

    expect(screen.getByText(/save the entry you were adding/)).toBeOnTheScreen();
  });

  test('setting the clock back does not remove the Paywall', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await expireTrial(app);

    await shiftClock(app, -7 * DAY_MS);

    expect(queryHeading(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('sync keeps working', async () => {
    const { device } = await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 8 });

    await performAction(() => addRemoteEntries(device, [createSampleEntry('Bank')]));
    await advanceTime(FIRST_SCREEN_TIMEOUT_MS);

    expect(screen.getByText(/Your 3 entries are safe/)).toBeOnTheScreen();
  });
});
