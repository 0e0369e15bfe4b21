import {
  fillField,
  getButton,
  getRow,
  longPressRow,
  openManualForm,
  pressButtons,
  suspendTimers,
  swipeRow,
  waitForCodes,
} from '../support/actions';
import { LATE_PERIOD_TIME, type ScreenState } from './screenState';

const CODE = /^\d{3} \d{3}$/;

export const LOCK_STATES: ScreenState[] = [
  {
    name: 'lock-initial',
    isMain: true,
    async setUp(page) {
      await waitForCodes(page);
      await page.evaluate(() => window.fakeServices.userInput.sendKeyCommand('lock'));
    },
    expectedText: /^Unlock$/,
  },
  { name: 'lock-authenticating', options: { prompt: 'hold' }, expectedText: 'Unlock your codes' },
  { name: 'lock-failed', options: { prompt: 'failed' }, expectedText: 'Try again' },
  {
    name: 'lock-no-passcode',
    options: { scenario: 'noPasscode' },
    expectedText: 'Set a device passcode',
  },
  {
    name: 'lock-storage-error',
    options: { scenario: 'storageError' },
    expectedText: 'Couldn’t open',
  },
];

export const CODES_STATES: ScreenState[] = [
  {
    name: 'codes-loading',
    options: { keychainDelay: 600_000 },
    setUp: (page) => page.getByRole('progressbar', { name: 'Loading entries' }).waitFor(),
    expectedText: 'Codes',
  },
  {
    name: 'codes-empty',
    isMain: true,
    options: { scenario: 'empty' },
    expectedText: 'Turn on two-step',
  },
  {
    name: 'codes-checking-icloud',
    options: { scenario: 'newDevice' },
    expectedText: 'Checking iCloud',
  },
  { name: 'codes-list', isMain: true, expectedText: CODE },
  {
    name: 'codes-last-seconds',
    isMain: true,
    options: { time: LATE_PERIOD_TIME },
    expectedText: 'Next',
  },
  {
    name: 'codes-copied',
    options: { time: LATE_PERIOD_TIME },
    async setUp(page) {
      await waitForCodes(page);
      await suspendTimers(page);
      await getRow(page, 'Dropbox').click({ position: { x: 40, y: 40 } });
    },
    expectedText: 'Copied',
  },
  {
    name: 'codes-new-row',
    async setUp(page) {
      await openManualForm(page);
      await fillField(page, 'Secret', 'otpauth://totp/PayPal:ann?secret=JBSWY3DPEHPK3PXP');
      await suspendTimers(page);
      await pressButtons(page, 'Save');
      await getRow(page, 'PayPal').waitFor();
    },
    expectedText: 'PayPal',
  },
  {
    name: 'codes-search',
    setUp: (page) => page.getByRole('searchbox').fill('ann@'),
    expectedText: CODE,
  },
  {
    name: 'codes-no-results',
    setUp: (page) => page.getByRole('searchbox').fill('xyz'),
    expectedText: 'No results',
  },
  {
    name: 'codes-swipe',
    async setUp(page) {
      await waitForCodes(page);
      await swipeRow(page, 'Discord');
      await getButton(page, 'Rename').hover();
    },
    expectedText: 'Rename',
  },
  {
    name: 'codes-menu',
    setUp: (page) => longPressRow(page, 'Discord'),
    expectedText: 'Rename',
  },
  {
    name: 'codes-rename',
    async setUp(page) {
      await longPressRow(page, 'Discord');
      await pressButtons(page, 'Rename');
    },
    expectedText: 'Edit Entry',
  },
  {
    name: 'codes-delete-confirmation',
    async setUp(page) {
      await longPressRow(page, 'Discord');
      await pressButtons(page, 'Delete');
    },
    expectedText: 'Delete “Discord (ann)”?',
  },
  {
    name: 'codes-missing-secret',
    options: { scenario: 'missingSecret' },
    expectedText: 'Waiting for iCloud Keychain',
  },
  {
    name: 'codes-unreadable-secret',
    options: { scenario: 'unreadableSecret' },
    expectedText: 'Couldn’t read the secret',
  },
  {
    name: 'codes-conflict',
    options: { scenario: 'conflict' },
    setUp: waitForCodes,
    expectedText: '(conflict)',
  },
  {
    name: 'codes-long-names',
    isMain: true,
    options: { scenario: 'longNames' },
    expectedText: CODE,
  },
  {
    name: 'codes-trial-ending',
    isMain: true,
    options: { scenario: 'trialEnding' },
    setUp: waitForCodes,
    expectedText: '3 days left in trial',
  },
  {
    name: 'import-not-supported',
    async setUp(page) {
      await waitForCodes(page);
      await page.evaluate(() => window.fakeServices.links.openUrl('file:///codes.csv'));
    },
    expectedText: 'Import is not supported',
  },
];
