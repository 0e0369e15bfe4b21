import { screen } from '@testing-library/react-native';
import { URI } from 'otpauth';

import { getSecretRef } from '../../src/core/entry';
import { DEFAULT_ACCOUNT_ID } from '../fakes/deviceState';
import { createSampleEntry } from '../fakes/sampleEntries';
import { listCloudEntries } from '../fakes/seeding';
import { decodeQrCode } from '../support/decodeQrCode';
import { launchApp, performAction } from '../support/launchApp';
import { launchInDetail } from '../support/launchOnScreen';
import { getDialogTitle, queryButton } from '../support/screenQueries';
import { GITHUB, SHOP_SECRET } from '../support/testEntries';
import { leaveAndReturn, openDetail, pressButton, revealSecret } from '../support/userActions';

const DISPLAYED_SECRET = GITHUB.secret.replace(/.{4}(?!$)/g, '$& ');

describe('the secret', () => {
  test('stays hidden if the fresh authentication is cancelled', async () => {
    const { deviceAuthentication } = await launchInDetail();
    deviceAuthentication.prompt.setAutomaticAnswer('cancelled');

    await pressButton('Secret, Show');

    expect(queryButton('Secret, Reveal')).toBeNull();
  });

  test('is masked after the authentication', async () => {
    await launchInDetail();

    await pressButton('Secret, Show');

    expect(screen.getByLabelText('Secret is masked')).toBeOnTheScreen();
    expect(screen.queryByText(DISPLAYED_SECRET)).toBeNull();
  });

  test('is shown by Reveal', async () => {
    await launchInDetail();

    await revealSecret();

    expect(screen.getByText(DISPLAYED_SECRET)).toBeOnTheScreen();
  });

  test('is masked again by Hide', async () => {
    await launchInDetail();
    await revealSecret();

    await pressButton('Secret, Hide');

    expect(screen.queryByText(DISPLAYED_SECRET)).toBeNull();
  });

  test('needs another authentication after the lock', async () => {
    const app = await launchInDetail();
    await revealSecret();

    await leaveAndReturn(app);
    await openDetail('GitHub');

    expect(queryButton('Secret, Show')).toBeOnTheScreen();
  });

  test('is replaced by a notice while the screen is captured', async () => {
    const { display } = await launchInDetail();
    await revealSecret();

    await performAction(() => display.isCaptured.setValue(true));

    expect(screen.queryByText(DISPLAYED_SECRET)).toBeNull();
    expect(screen.getByText('Hidden while the screen is recorded or mirrored')).toBeOnTheScreen();
  });

  test('returns when the capture ends', async () => {
    const { display } = await launchInDetail();
    await revealSecret();
    await performAction(() => display.isCaptured.setValue(true));

    await performAction(() => display.isCaptured.setValue(false));

    expect(screen.getByText(DISPLAYED_SECRET)).toBeOnTheScreen();
  });

  test('is masked again after sync has replaced a revealed one', async () => {
    const { cloudDatabase, device, keychain } = await launchInDetail();
    await revealSecret();
    const [{ id }] = listCloudEntries(device);
    const otherItem = { username: 'secret', value: SHOP_SECRET };
    keychain.replaceItem(getSecretRef(id), otherItem, 'synchronizable');
    await performAction(() => cloudDatabase.setAccount(DEFAULT_ACCOUNT_ID));

    await pressButton('Secret, Show');

    expect(screen.getByLabelText('Secret is masked')).toBeOnTheScreen();
  });

  test('reports a read error', async () => {
    const app = await launchInDetail();
    app.keychain.calls.failNext('getItem');

    await pressButton('Secret, Show');

    expect(getDialogTitle(app)).toBe('Couldn’t read the secret');
  });
});

describe('the transfer QR code', () => {
  test.each([
    { kind: 'a plain label', entry: GITHUB },
    { kind: 'a non-ASCII label', entry: createSampleEntry('École & 東京', 'ann+1@example.com') },
    { kind: 'the longest label', entry: createSampleEntry('東'.repeat(64), 'é'.repeat(128)) },
  ])('decodes to an entry with $kind', async ({ entry }) => {
    await launchApp({ entries: [entry] });
    await pressButton(/^Details of/);

    await pressButton('Transfer QR code, Show');

    const uri = decodeQrCode(screen.getByRole('img', { name: `QR code of ${entry.name}` }));
    const { issuer, label, secret } = URI.parse(String(uri));
    expect([issuer, label, secret.base32]).toEqual([entry.name, entry.accountName, entry.secret]);
  });

  test('stays hidden if the fresh authentication is cancelled', async () => {
    const { deviceAuthentication } = await launchInDetail();
    deviceAuthentication.prompt.setAutomaticAnswer('cancelled');

    await pressButton('Transfer QR code, Show');

    expect(screen.queryByLabelText('QR code of GitHub')).toBeNull();
  });

  test('is hidden while the screen is captured', async () => {
    const { display } = await launchInDetail();
    await pressButton('Transfer QR code, Show');

    await performAction(() => display.isCaptured.setValue(true));

    expect(screen.queryByLabelText('QR code of GitHub')).toBeNull();
  });
});
