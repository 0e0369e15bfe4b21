import type { Page } from '@playwright/test';

import {
  longPressRow,
  pressButtons,
  pressSystemButton,
  selectTab,
  waitForCodes,
  waitForText,
} from '../support/actions';
import type { ScreenState } from './screenState';

async function openSettings(page: Page, ...buttons: (string | RegExp)[]): Promise<void> {
  await selectTab(page, 'Settings');
  await pressButtons(page, ...buttons);
}

/** Runs `fault` in the page after the first sync, then deletes an entry so that a change waits. */
async function failUpload(page: Page, fault: () => void): Promise<void> {
  await waitForCodes(page);
  await page.evaluate(fault);
  await longPressRow(page, 'Discord');
  await pressSystemButton(page, 'Delete');
  await pressSystemButton(page, 'Delete');
  await openSettings(page);
  await page.getByText('Deleted', { exact: true }).waitFor({ state: 'hidden' });
}

async function changeAccount(page: Page, accountId: string | null): Promise<void> {
  await openSettings(page);
  await page.evaluate((id) => window.fakeServices.cloudDatabase.setAccount(id), accountId);
}

async function openSyncConfirmation(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Sync' }).click();
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-trial', isMain: true, setUp: openSettings, expectedText: 'Up to date' },
  {
    name: 'settings-last-day',
    options: { scenario: 'lastDay' },
    setUp: openSettings,
    expectedText: '1 day left in trial',
  },
  {
    name: 'settings-expired',
    options: { scenario: 'expired' },
    setUp: openSettings,
    expectedText: 'Trial ended',
  },
  {
    name: 'settings-unlocked',
    options: { scenario: 'purchased' },
    setUp: openSettings,
    expectedText: 'Unlocked',
  },
  {
    name: 'settings-syncing',
    options: { scenario: 'missingSecret' },
    setUp: openSettings,
    expectedText: '1 entry waiting',
  },
  {
    name: 'settings-offline',
    setUp: (page) => failUpload(page, () => window.fakeServices.network.setConnected(false)),
    expectedText: '1 change waiting',
  },
  {
    name: 'settings-storage-full',
    setUp: (page) =>
      failUpload(page, () => {
        window.fakeServices.device.iCloud.server.getAccount('account-1').isQuotaExceeded = true;
      }),
    expectedText: 'storage is full',
  },
  {
    name: 'settings-signed-out',
    setUp: (page) => changeAccount(page, null),
    expectedText: 'Cloud unavailable',
  },
  {
    name: 'settings-account-changed',
    setUp: (page) => changeAccount(page, 'account-2'),
    expectedText: 'account changed',
  },
  {
    name: 'settings-sync-confirmation',
    setUp: openSyncConfirmation,
    expectedText: 'Turn off sync?',
  },
  {
    name: 'settings-sync-off',
    async setUp(page) {
      await openSyncConfirmation(page);
      await pressSystemButton(page, 'Turn Off');
    },
    expectedText: /^Off$/,
  },
  {
    name: 'settings-restoring',
    options: { purchase: 'hanging' },
    setUp: (page) => openSettings(page, 'Restore purchase'),
    expectedText: 'Restore purchase',
  },
  {
    name: 'settings-nothing-to-restore',
    setUp: (page) => openSettings(page, 'Restore purchase'),
    expectedText: 'Nothing to restore',
  },
  {
    name: 'settings-about',
    setUp: (page) => openSettings(page, 'About'),
    expectedText: 'Version 1.0.0',
  },
];

async function startExport(page: Page, fault?: () => void): Promise<void> {
  await openSettings(page, 'Export CSV');
  await waitForText(page, 'plaintext');
  if (fault) await page.evaluate(fault);
  await pressButtons(page, /^Export \d+ entries$/);
}

export const EXPORT_STATES: ScreenState[] = [
  {
    name: 'export-warning',
    isMain: true,
    setUp: (page) => openSettings(page, 'Export CSV'),
    expectedText: 'plaintext',
  },
  {
    name: 'export-progress',
    options: { entries: 190 },
    setUp: (page) => startExport(page, () => window.fakeServices.keychain.setDelay(100)),
    expectedText: /^Preparing [1-9]\d+ of/,
  },
  {
    name: 'export-no-entries',
    options: { scenario: 'empty' },
    setUp: (page) => openSettings(page, 'Export CSV'),
    expectedText: 'Nothing to export',
  },
  {
    name: 'export-missing-secret',
    options: { scenario: 'missingSecret' },
    setUp: startExport,
    expectedText: 'can’t be exported',
  },
  {
    name: 'export-failed',
    options: { scenario: 'unreadableSecret' },
    setUp: startExport,
    expectedText: 'Couldn’t export',
  },
  {
    name: 'export-shared',
    setUp: (page) =>
      startExport(page, () =>
        window.fakeServices.fileSharing.shareSheet.setAutomaticAnswer('shared'),
      ),
    expectedText: 'Exported',
  },
];

const BUY_BUTTON = 'Buy once · $4.99';

export const PAYWALL_STATES: ScreenState[] = [
  {
    name: 'paywall-price-loading',
    options: { scenario: 'expired', purchase: 'hanging' },
    expectedText: /^Buy once$/,
  },
  {
    name: 'paywall-ready',
    isMain: true,
    options: { scenario: 'expired' },
    expectedText: BUY_BUTTON,
  },
  {
    name: 'paywall-purchasing',
    options: { scenario: 'expired' },
    setUp: (page) => pressButtons(page, BUY_BUTTON),
    expectedText: 'App Store (simulated)',
  },
  {
    name: 'paywall-awaiting-approval',
    options: { scenario: 'expired', purchase: 'pending' },
    setUp: (page) => pressButtons(page, BUY_BUTTON),
    expectedText: 'Waiting for approval',
  },
  {
    name: 'paywall-store-unavailable',
    options: { scenario: 'expired', purchase: 'unreachable' },
    expectedText: 'Store unavailable, try again',
  },
];

export const DELETED_STATES: ScreenState[] = [
  {
    name: 'deleted-empty',
    setUp: (page) => openSettings(page, 'Recently Deleted'),
    expectedText: 'No deleted entries',
  },
  {
    name: 'deleted-list',
    isMain: true,
    options: { scenario: 'deleted' },
    setUp: (page) => openSettings(page, /^Recently Deleted/),
    expectedText: '30 days left',
  },
  {
    name: 'deleted-confirmation',
    options: { scenario: 'deleted' },
    setUp: (page) => openSettings(page, /^Recently Deleted/, /^Delete Permanently PayPal/),
    expectedText: 'This can’t be undone',
  },
];

export const ERROR_STATES: ScreenState[] = [
  {
    name: 'unexpected-error',
    async setUp(page) {
      await openSettings(page);
      await page.evaluate(() => {
        // React logs the error that the boundary catches, which this state expects.
        console.error = () => undefined;
        // About reads this member while it renders.
        Reflect.deleteProperty(window.fakeServices, 'deviceInfo');
      });
      await pressButtons(page, 'About');
    },
    expectedText: 'Something went wrong',
  },
];
