import type { Page } from '@playwright/test';

import type { CameraAccess } from '../../../src/services/qrScanner';
import { SAMPLE_ENTRIES } from '../../fakes/sampleEntries';
import { fillField, openManualForm, pressButtons, selectTab } from '../support/actions';
import type { ScreenState } from './screenState';

const SECRET = 'JBSWY3DPEHPK3PXP';

async function openScanner(page: Page, access: CameraAccess): Promise<void> {
  await page.evaluate((value) => window.fakeServices.qrScanner.setCameraAccess(value), access);
  await pressButtons(page, 'Add Entry');
}

async function scanCode(page: Page, text: string): Promise<void> {
  await openScanner(page, 'granted');
  await page.evaluate((value) => window.fakeServices.qrScanner.showCodes(value), text);
}

async function saveForm(page: Page, name: string, secret: string): Promise<void> {
  await openManualForm(page);
  await fillField(page, 'Name', name);
  await fillField(page, 'Secret', secret);
  await pressButtons(page, 'Save');
}

/** Turns auto-copy off first, so that no toast covers the detail. */
async function openDetail(page: Page, name: string, ...buttons: string[]): Promise<void> {
  await selectTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Auto-copy' }).click();
  await selectTab(page, 'Codes');
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', { name: `Details of ${name}` })
    .first()
    .click();
  await pressButtons(page, ...buttons);
}

export const ADD_ENTRY_STATES: ScreenState[] = [
  {
    name: 'add-camera-not-asked',
    setUp: (page) => openScanner(page, 'notAsked'),
    expectedText: 'Scan with the camera',
  },
  {
    name: 'add-camera-denied',
    isMain: true,
    setUp: (page) => openScanner(page, 'denied'),
    expectedText: 'Camera access is off',
  },
  {
    name: 'add-no-camera',
    setUp: (page) => openScanner(page, 'noCamera'),
    expectedText: 'No camera available',
  },
  {
    name: 'add-scanning',
    isMain: true,
    setUp: (page) => openScanner(page, 'granted'),
    expectedText: 'Point the camera',
  },
  {
    name: 'add-rejected-code',
    setUp: (page) => scanCode(page, 'phonefactor://activate_account?code=1'),
    expectedText: 'Not an authenticator QR code',
  },
  {
    name: 'add-photo-without-code',
    async setUp(page) {
      await openScanner(page, 'granted');
      await pressButtons(page, 'Choose from Photos', 'Photo Without a QR Code');
    },
    expectedText: 'No QR code in this picture',
  },
  { name: 'add-manual', setUp: openManualForm, expectedText: 'Paste' },
  {
    name: 'add-prefilled',
    setUp: (page) => scanCode(page, `otpauth://totp/PayPal:ann@example.com?secret=${SECRET}`),
    expectedText: 'Check the name',
  },
  {
    name: 'add-error-missing',
    setUp: (page) => saveForm(page, '', ''),
    expectedText: 'The secret is missing',
  },
  {
    name: 'add-error-character',
    isMain: true,
    setUp: (page) => saveForm(page, 'GitLab', 'JBSW Y3DP EHPK 3PX0'),
    expectedText: 'Check the “0”',
  },
  {
    name: 'add-error-length',
    setUp: (page) => saveForm(page, 'Long name '.repeat(7), 'JBSW'),
    expectedText: 'too short',
  },
  {
    name: 'add-error-extra-words',
    setUp: (page) => saveForm(page, 'Bank', `Setup key ${SECRET}`),
    expectedText: 'other text around the secret',
  },
  {
    name: 'add-error-unsupported',
    setUp: (page) => saveForm(page, 'Bank', `otpauth://totp/Bank?secret=${SECRET}&period=60`),
    expectedText: 'Only standard 30-second',
  },
  {
    name: 'add-duplicate-name',
    async setUp(page) {
      await openManualForm(page);
      await fillField(page, 'Name', 'GitHub');
    },
    expectedText: 'already exists',
  },
  {
    name: 'add-duplicate-secret',
    setUp: (page) => saveForm(page, 'Backup', SAMPLE_ENTRIES[0]?.secret ?? ''),
    expectedText: 'This secret already exists as Cloudflare',
  },
  {
    name: 'add-save-failed',
    async setUp(page) {
      await page.evaluate(() =>
        window.fakeServices.keychain.calls.failWhen(({ method }) => method === 'setItem'),
      );
      await saveForm(page, 'GitLab', SECRET);
    },
    expectedText: 'Couldn’t save this entry',
  },
  {
    name: 'add-discard-confirmation',
    async setUp(page) {
      await openManualForm(page);
      await fillField(page, 'Name', 'GitLab');
      await pressButtons(page, 'Cancel');
    },
    expectedText: 'Discard this entry?',
  },
];

export const DETAIL_STATES: ScreenState[] = [
  {
    name: 'detail',
    isMain: true,
    setUp: (page) => openDetail(page, 'GitHub'),
    expectedText: 'Copy code',
  },
  {
    name: 'detail-masked',
    setUp: (page) => openDetail(page, 'Discord', 'Secret, Show'),
    expectedText: 'Reveal',
  },
  {
    name: 'detail-revealed',
    setUp: (page) => openDetail(page, 'Discord', 'Secret, Show', 'Secret, Reveal'),
    expectedText: /^[A-Z2-7]{4} [A-Z2-7 ]+$/,
  },
  {
    name: 'detail-transfer',
    async setUp(page) {
      await openDetail(page, 'Discord', 'Transfer QR code, Show');
    },
    expectedText: 'Scan this with',
  },
  {
    name: 'detail-captured',
    async setUp(page) {
      await openDetail(page, 'Discord', 'Secret, Show', 'Secret, Reveal');
      await page.evaluate(() => window.fakeServices.display.isCaptured.setValue(true));
    },
    expectedText: 'Hidden while',
  },
  {
    name: 'detail-edit',
    setUp: (page) => openDetail(page, 'Discord', 'Account, ann'),
    expectedText: 'Edit Entry',
  },
  {
    name: 'detail-long-name',
    options: { scenario: 'longNames' },
    setUp: (page) => openDetail(page, 'Amazon'),
    expectedText: 'Copy code',
  },
  {
    name: 'detail-missing-secret',
    options: { scenario: 'missingSecret' },
    setUp: (page) => openDetail(page, 'Coinbase'),
    expectedText: 'Secrets travel through',
  },
  {
    name: 'detail-unreadable-secret',
    options: { scenario: 'unreadableSecret' },
    setUp: (page) => openDetail(page, 'Coinbase'),
    expectedText: 'Nothing was deleted',
  },
  {
    name: 'detail-conflict',
    options: { scenario: 'conflict' },
    setUp: (page) => openDetail(page, 'Coinbase'),
    expectedText: 'Both were kept',
  },
  {
    name: 'detail-wrong-code',
    isMain: true,
    setUp: (page) => openDetail(page, 'Discord', 'Code not working?'),
    expectedText: 'Turn on automatic time',
  },
];
