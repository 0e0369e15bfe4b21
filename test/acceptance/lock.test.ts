import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/core/time';
import { createFakeDevice } from '../fakes/device';
import type { KeychainCall } from '../fakes/keychain';
import {
  advanceTime,
  launchApp,
  launchLockedApp,
  launchScenario,
  performAction,
} from '../support/launchApp';
import { recordSecretReads } from '../support/recordSecretReads';
import {
  getButton,
  getDialogTitle,
  listRowTitles,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { TWO_ENTRIES } from '../support/testEntries';
import {
  answerPrompt,
  enterText,
  leaveAndReturn,
  openDetail,
  openSettingsRow,
  pressButton,
  pressElement,
  runRowAction,
} from '../support/userActions';

const LOCK_TITLE = 'Authenticator is locked';

describe('the Lock screen', () => {
  test.each(['cancelled', 'failed'] as const)(
    'offers "Try again" if the prompt %s',
    async (answer) => {
      const app = await launchLockedApp();

      await answerPrompt(app, answer);

      expect(queryButton('Try again')).toBeEnabled();
      expect(app.deviceAuthentication.prompt.requests).toHaveLength(1);
    },
  );

  test.each([
    { biometryType: 'faceId', isMac: false, methods: 'Face ID or your passcode' },
    { biometryType: 'touchId', isMac: true, methods: 'Touch ID or your password' },
    { biometryType: null, isMac: false, methods: 'your passcode' },
  ] as const)('says to use $methods', async ({ biometryType, isMac, methods }) => {
    await launchLockedApp({ device: createFakeDevice({ biometryType, isMac }) });

    expect(screen.getByText(`Use ${methods} to see your codes.`)).toBeOnTheScreen();
  });

  test('unlocks on a second attempt', async () => {
    const app = await launchLockedApp();
    await answerPrompt(app, 'cancelled');

    await pressButton('Try again');
    await answerPrompt(app, 'succeeded');

    expect(queryHeading('Codes')).toBeOnTheScreen();
  });

  test('unlocks with the passcode after Face ID did not match', async () => {
    const app = await launchLockedApp();

    await answerPrompt(app, 'usePasscode');
    await answerPrompt(app, 'succeeded');

    expect(queryHeading('Codes')).toBeOnTheScreen();
  });

  test('ignores Unlock while the prompt is open', async () => {
    const { deviceAuthentication } = await launchLockedApp();

    await pressButton('Unlock');

    expect(deviceAuthentication.prompt.requests).toHaveLength(1);
  });

  test('asks for a device passcode if none is set', async () => {
    await launchScenario('noPasscode');

    await pressButton('Try again');

    expect(
      screen.getByText('Set a device passcode in system settings to use the app'),
    ).toBeOnTheScreen();
  });

  test('unlocks after the user has set a passcode in the system settings', async () => {
    const app = await launchScenario('noPasscode');
    app.deviceAuthentication.setPasscodeSet(true);

    await leaveAndReturn(app);

    expect(queryHeading('Codes')).toBeOnTheScreen();
  });

  test('reads no secret while the prompt is open', async () => {
    const secretReads: KeychainCall[] = [];
    await launchLockedApp({
      entries: TWO_ENTRIES,
      arrange: (services) => recordSecretReads(services, secretReads),
    });

    await advanceTime(2 * SECOND_MS);

    expect(secretReads).toEqual([]);
  });
});

describe('leaving the app', () => {
  test('does not lock while the app is only inactive', async () => {
    const { appLifecycle } = await launchApp({ entries: TWO_ENTRIES });

    await performAction(appLifecycle.beginInterruption);

    expect(listRowTitles()).toHaveLength(2);
  });

  test('removes every name and code from the tree', async () => {
    const { appLifecycle } = await launchApp({ entries: TWO_ENTRIES });
    await openDetail('GitHub');

    await performAction(appLifecycle.moveToBackground);

    expect(screen.queryAllByText(/GitHub|\d{3} \d{3}/, { includeHiddenElements: true })).toEqual(
      [],
    );
  });

  test('removes the blur after the return, once the Lock screen has rendered', async () => {
    const app = await launchApp();
    app.deviceAuthentication.prompt.setAutomaticAnswer('cancelled');

    await leaveAndReturn(app);

    expect(queryHeading(LOCK_TITLE)).toBeOnTheScreen();
    expect(app.appLifecycle.isOverlayVisible.getValue()).toBe(false);
  });

  test('removes the blur also if the app was already locked', async () => {
    const app = await launchApp({
      arrange: ({ deviceAuthentication }) =>
        deviceAuthentication.prompt.setAutomaticAnswer('failed'),
    });

    await leaveAndReturn(app);

    expect(app.appLifecycle.isOverlayVisible.getValue()).toBe(false);
  });

  test('opens Codes at the next unlock, whichever screen was open', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await openSettingsRow('About');

    await leaveAndReturn(app);

    expect(listRowTitles()).toHaveLength(2);
  });

  test('clears the search', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await enterText('Search', 'slack');

    await leaveAndReturn(app);

    expect(listRowTitles()).toHaveLength(2);
  });

  test('drops the cached secrets, so that the next unlock reads them again', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    const secretReads = recordSecretReads(app);

    await leaveAndReturn(app);

    expect(secretReads).toHaveLength(2);
  });

  test('cancels an open delete confirmation', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await runRowAction('GitHub', 'delete');

    await leaveAndReturn(app);

    expect(getDialogTitle(app)).toBeUndefined();
    expect(listRowTitles()).toHaveLength(2);
  });

  test('cancels a copy whose secret is still loading', async () => {
    const app = await launchApp({
      entries: TWO_ENTRIES,
      arrange: ({ keychain }) => keychain.setDelay(100),
    });
    await advanceTime(300);
    await pressElement(getButton(/^Slack, Loading/));

    await performAction(app.appLifecycle.moveToBackground);
    await advanceTime(SECOND_MS);

    expect(app.clipboard.writes).toEqual([]);
  });
});
