import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/core/time';
import { FAKE_TRANSACTION, type PurchaseOutcome, type StoreAvailability } from '../fakes/purchases';
import { seedPurchase } from '../fakes/seeding';
import {
  advanceTime,
  launchApp,
  performAction,
  type LaunchOptions,
  type RunningApp,
} from '../support/launchApp';
import {
  getButton,
  getDialogTitle,
  listRowTitles,
  listTexts,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { TWO_ENTRIES } from '../support/testEntries';
import { leaveAndReturn, openSettingsRow, pressButton, selectTab } from '../support/userActions';

const STORE_UNAVAILABLE = 'Store unavailable, try again';

function launchOnPaywall(arrange?: LaunchOptions['arrange']): Promise<RunningApp> {
  return launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 8, arrange });
}

async function buyWithOutcome({ purchases }: RunningApp, outcome: PurchaseOutcome): Promise<void> {
  purchases.purchaseSheet.setAutomaticAnswer(outcome);
  await pressButton(/^Buy once/);
}

describe('the Paywall', () => {
  test('shows the local price and starts no purchase', async () => {
    const { purchases } = await launchOnPaywall();

    expect(queryButton(/^Buy once.*\$4\.99/)).toBeEnabled();
    expect(purchases.purchaseSheet.requests).toEqual([]);
  });

  test('gives up on the price after 10 seconds', async () => {
    await launchOnPaywall(({ purchases }) => purchases.setAvailability('hanging'));
    expect(queryButton('Buy once')).toBeBusy();

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
  });

  test('sells once an unreachable store is back', async () => {
    const { purchases } = await launchOnPaywall((app) =>
      app.purchases.setAvailability('unreachable'),
    );
    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
    purchases.setAvailability('available');

    await pressButton('Buy once');

    expect(listRowTitles()).toHaveLength(2);
  });

  test('starts one purchase from two quick taps', async () => {
    const { purchases } = await launchOnPaywall();
    const buyButton = getButton(/^Buy once/);

    await performAction(() => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });

    expect(purchases.purchaseSheet.requests).toHaveLength(1);
  });

  test('waits for the purchase sheet without a timeout or a lock', async () => {
    const { purchases } = await launchOnPaywall((app) => app.purchases.purchaseSheet.hold());
    await pressButton(/^Buy once/);
    await advanceTime(11 * SECOND_MS);
    expect(queryButton(/^Buy once/)).toBeBusy();

    await performAction(() => purchases.purchaseSheet.answer('purchased'));

    expect(screen.getByText('Purchase complete')).toBeOnTheScreen();
  });

  test('is unchanged after a cancelled purchase', async () => {
    const app = await launchOnPaywall();
    const textsBefore = listTexts();

    await buyWithOutcome(app, 'cancelled');

    expect(listTexts()).toEqual(textsBefore);
  });

  test('keeps saying that an approval is pending after the lock', async () => {
    const app = await launchOnPaywall();
    await buyWithOutcome(app, 'pending');

    await leaveAndReturn(app);

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('gives way to Codes when the approval arrives', async () => {
    const app = await launchOnPaywall();
    await buyWithOutcome(app, 'pending');

    await performAction(app.purchases.sendPurchase);

    expect(listRowTitles()).toHaveLength(2);
  });

  test('does not appear after a purchase on another device', async () => {
    await launchOnPaywall(({ purchases }) => purchases.setStoreTransaction(FAKE_TRANSACTION));

    expect(listRowTitles()).toHaveLength(2);
  });

  test('does not appear for a paying user who is offline', async () => {
    await launchOnPaywall(async ({ device, network }) => {
      await seedPurchase(device);
      network.setConnected(false);
    });

    expect(listRowTitles()).toHaveLength(2);
  });

  test('returns after a refund', async () => {
    const { purchases } = await launchOnPaywall(({ device }) => seedPurchase(device));

    await performAction(purchases.sendRefund);

    expect(queryHeading('Your trial has ended')).toBeOnTheScreen();
  });

  test('restores a purchase', async () => {
    const { purchases } = await launchOnPaywall();
    purchases.setStoreTransaction(FAKE_TRANSACTION);

    await pressButton('Restore');

    expect(listRowTitles()).toHaveLength(2);
  });

  test('says that there is nothing to restore', async () => {
    await launchOnPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('links to the export', async () => {
    await launchOnPaywall();

    await pressButton('Export CSV');

    expect(queryButton('Export 2 entries')).toBeOnTheScreen();
  });
});

describe.each<[PurchaseOutcome, string]>([
  ['pending', 'Waiting for approval'],
  ['unverified', 'Couldn’t verify the purchase'],
  ['notAllowed', 'Purchases are turned off'],
  ['network', STORE_UNAVAILABLE],
])('a purchase with the outcome %s', (outcome, message) => {
  test(`says "${message}" on the Paywall`, async () => {
    const app = await launchOnPaywall();

    await buyWithOutcome(app, outcome);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test(`says "${message}" in Settings`, async () => {
    const app = await launchApp();
    await selectTab('Settings');

    await buyWithOutcome(app, outcome);

    expect(getDialogTitle(app)).toBe(message);
  });
});

describe('Settings', () => {
  test('sells the unlock during the trial', async () => {
    await launchApp();

    await openSettingsRow('Buy once');

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
    expect(queryButton('Buy once')).toBeNull();
  });

  test('confirms a restored purchase', async () => {
    const { purchases } = await launchApp();
    purchases.setStoreTransaction(FAKE_TRANSACTION);

    await openSettingsRow('Restore purchase');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
  });

  test.each<[string, StoreAvailability]>([
    ['Nothing to restore', 'available'],
    [STORE_UNAVAILABLE, 'unreachable'],
  ])('answers Restore with "%s" if the store is %s', async (message, availability) => {
    const app = await launchApp();
    app.purchases.setAvailability(availability);

    await openSettingsRow('Restore purchase');

    expect(getDialogTitle(app)).toBe(message);
  });

  describe('while Restore asks to sign in', () => {
    async function startRestore(): Promise<RunningApp> {
      const app = await launchApp({ arrange: ({ purchases }) => purchases.signInPrompt.hold() });
      await openSettingsRow('Restore purchase');
      return app;
    }

    test('disables Restore', async () => {
      await startRestore();

      expect(queryButton('Restore purchase')).toBeDisabled();
    });

    test('enables Restore after a cancellation, without a message', async () => {
      const app = await startRestore();

      await performAction(() => app.purchases.signInPrompt.answer('cancelled'));

      expect(queryButton('Restore purchase')).toBeEnabled();
      expect(getDialogTitle(app)).toBeUndefined();
    });
  });
});
