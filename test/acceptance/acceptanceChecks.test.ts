import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { FIRST_SCREEN_TIMEOUT_MS } from '../../src/stores/firstScreen';
import { LIGHT_COLORS } from '../../src/ui/tokens';
import { createFakeDevice } from '../fakes/device';
import {
  advanceTime,
  launchApp,
  launchLockedApp,
  performAction,
  START_TIME,
} from '../support/launchApp';
import { getFormValues, listRowTitles, queryButton, queryHeading } from '../support/screenQueries';
import { GITHUB, SHOP_SECRET, SHOP_URI, SLACK, TWO_ENTRIES } from '../support/testEntries';
import { getDisplayedCode, getExpectedCode, NEXT_PERIOD_TIME } from '../support/totpOracle';
import {
  addEntry,
  answerPrompt,
  deleteEntry,
  leaveAndReturn,
  openSettingsRow,
  pressButton,
  scanCodes,
  selectTab,
} from '../support/userActions';

/** The ASCII string `12345678901234567890` of RFC 6238, appendix B, in Base32. */
const RFC_6238_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

test('1. Unlock: the biometric prompt appears, and success shows the empty Codes state', async () => {
  const app = await launchLockedApp();
  const { prompt } = app.deviceAuthentication;
  expect(prompt.openRequest.getValue()).toMatchObject({ method: 'faceId' });
  expect(queryHeading('Codes')).toBeNull();

  await answerPrompt(app, 'succeeded');

  expect(queryHeading('No entries yet')).toBeOnTheScreen();
  expect(queryButton('Scan QR code')).toBeOnTheScreen();
  expect(queryButton('Enter secret')).toBeOnTheScreen();
});

test('2. Passcode fallback: without biometrics, the passcode prompt unlocks the app', async () => {
  const app = await launchLockedApp({ device: createFakeDevice({ biometryType: null }) });
  const { prompt } = app.deviceAuthentication;
  expect(prompt.openRequest.getValue()).toMatchObject({ method: 'passcode' });

  await answerPrompt(app, 'succeeded');

  expect(queryHeading('Codes')).toBeOnTheScreen();
});

test('3. Manual entry and code value: the RFC 6238 secret shows 287082 at 59 s', async () => {
  const { clock } = await launchApp();
  await addEntry('Test', RFC_6238_SECRET);

  clock.freezeTime(59_000);
  await advanceTime(1000);

  expect(listRowTitles()).toEqual(['Test']);
  expect(screen.getByText('287 082')).toBeOnTheScreen();
});

test('4. QR entry: a scanned code is pre-filled as Shop, saves and shows a code', async () => {
  const app = await launchApp();
  await scanCodes(app, SHOP_URI);
  expect(getFormValues().name).toBe('Shop');

  await pressButton('Save');

  expect(listRowTitles()).toEqual(['Shop (ann)']);
  expect(screen.getByText(getDisplayedCode({ secret: SHOP_SECRET }))).toBeOnTheScreen();
});

test('5. Rejection of non-standard codes: period=60 shows an error and saves nothing', async () => {
  const app = await launchApp();

  await scanCodes(app, `${SHOP_URI}&period=60`);

  expect(
    screen.getByText('Only standard 30-second 6-digit TOTP codes are supported'),
  ).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(queryHeading('No entries yet')).toBeOnTheScreen();
});

test('6. Countdown: the ring shows 5 in red at second 25, then 30 with a new code', async () => {
  await launchApp({
    entries: [GITHUB],
    arrange: ({ clock }) => clock.setTime(START_TIME + 25_000),
  });
  expect(screen.getByText('5')).toHaveStyle({ color: LIGHT_COLORS.danger });
  expect(screen.getByText(getDisplayedCode(GITHUB))).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.getByText('30')).not.toHaveStyle({ color: LIGHT_COLORS.danger });
  expect(screen.getByText(getDisplayedCode(GITHUB, NEXT_PERIOD_TIME))).toBeOnTheScreen();
  expect(screen.queryByText(getDisplayedCode(GITHUB))).toBeNull();
});

test('7. Auto-copy: unlocking with one entry copies its code and shows "Copied"', async () => {
  const { clipboard } = await launchApp({ entries: [GITHUB] });

  expect(clipboard.getText()).toBe(getExpectedCode(GITHUB));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('8. Re-lock: a return from the background shows the Lock screen', async () => {
  const app = await launchApp({ entries: TWO_ENTRIES });
  app.deviceAuthentication.prompt.hold();

  await leaveAndReturn(app);

  expect(queryHeading('Authenticator is locked')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual([]);
});

test('9. Export: after authentication, the share sheet has a CSV with a header and 2 rows', async () => {
  const { deviceAuthentication, fileSharing } = await launchApp({ entries: TWO_ENTRIES });
  await openSettingsRow('Export CSV');
  expect(deviceAuthentication.prompt.requests).toHaveLength(2);

  await pressButton('Export 2 entries');

  const [{ fileName, contents }] = fileSharing.shareSheet.requests;
  const createdAt = new Date(START_TIME).toISOString();
  expect(fileName).toMatch(/\.csv$/);
  expect(parse(contents, { skipEmptyLines: true }).data).toEqual([
    ['name', 'issuer', 'secret', 'algorithm', 'digits', 'period', 'createdAt', 'accountName'],
    ['GitHub', 'GitHub', GITHUB.secret, 'SHA1', '6', '30', createdAt, 'ann'],
    ['Slack', 'Slack', SLACK.secret, 'SHA1', '6', '30', createdAt, ''],
  ]);
});

test('10. Trial expiry: the Paywall appears after 8 days, and Settings still exports', async () => {
  const { fileSharing } = await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 8 });
  expect(queryHeading('Your trial has ended')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual([]);

  await openSettingsRow('Export CSV');
  await pressButton('Export 2 entries');
  await advanceTime(FIRST_SCREEN_TIMEOUT_MS);

  const [{ contents }] = fileSharing.shareSheet.requests;
  expect(contents).toContain(GITHUB.secret);
  expect(contents).toContain(SLACK.secret);
});

test('11. Purchase: Codes shows the earlier entries, and Settings shows "Unlocked"', async () => {
  await launchApp({ entries: TWO_ENTRIES, elapsedTrialDays: 8 });

  await pressButton(/^Buy once/);

  expect(listRowTitles()).toEqual(['GitHub (ann)', 'Slack']);
  expect(screen.getByText(getDisplayedCode(GITHUB))).toBeOnTheScreen();
  await selectTab('Settings');
  expect(screen.getByText('Unlocked')).toBeOnTheScreen();
});

describe('12. Sync', () => {
  /** Device A launches last, so that `screen` is its screen. */
  async function launchTwoDevices() {
    const appB = await launchApp({ entries: TWO_ENTRIES });
    const appA = await launchApp({ device: createFakeDevice({ iCloud: appB.device.iCloud }) });
    return { appA, appB };
  }

  test('an entry that is deleted on A disappears on B', async () => {
    const { appA, appB } = await launchTwoDevices();

    await deleteEntry(appA, 'GitHub');

    expect(listRowTitles(appB.view)).toEqual(['Slack']);
  });

  test('while offline, B keeps showing the entry until it reconnects', async () => {
    const { appA, appB } = await launchTwoDevices();
    await performAction(() => appB.network.setConnected(false));
    await deleteEntry(appA, 'GitHub');
    await advanceTime(5000);
    expect(listRowTitles(appB.view)).toEqual(['GitHub (ann)', 'Slack']);

    await performAction(() => appB.network.setConnected(true));

    expect(listRowTitles(appB.view)).toEqual(['Slack']);
  });
});
