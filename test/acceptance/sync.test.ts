import { screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '../../src/core/time';
import { createFakeDevice } from '../fakes/device';
import { DEFAULT_ACCOUNT_ID } from '../fakes/deviceState';
import { addRemoteEntries, listCloudEntries, seedConflict } from '../fakes/seeding';
import {
  advanceTime,
  launchApp,
  launchScenario,
  performAction,
  type RunningApp,
} from '../support/launchApp';
import { getDialogTitle, getRow, listRowTitles, queryButton } from '../support/screenQueries';
import { GITHUB, SHOP_SECRET, SLACK, TWO_ENTRIES } from '../support/testEntries';
import { getDisplayedCode } from '../support/totpOracle';
import {
  addEntry,
  chooseDialogAction,
  deleteEntry,
  deleteOnOtherDevice,
  leaveAndReturn,
  openSettingsRow,
  pressButton,
  pressElement,
  runRowAction,
  selectTab,
  setSwitch,
  shiftClock,
  turnSyncOff,
} from '../support/userActions';

describe('the status line', () => {
  test.each<[string, string | RegExp, (app: RunningApp) => unknown]>([
    ['Up to date', /only when iCloud Keychain is on/, () => undefined],
    [
      'Syncing',
      '1 entry waiting for iCloud Keychain',
      ({ device }) => addRemoteEntries(device, [GITHUB], { shouldDeliverSecrets: false }),
    ],
    ['Cloud unavailable', /^Sign in to iCloud/, (app) => app.cloudDatabase.setAccount(null)],
    ['Off', /iCloud account changed/, (app) => app.cloudDatabase.setAccount('account-2')],
    [
      'Off',
      /iCloud data was deleted/,
      ({ cloudDatabase, device }) => {
        device.iCloud.server.deleteZone(DEFAULT_ACCOUNT_ID, 'userDeletedZone');
        cloudDatabase.sendPush();
      },
    ],
  ])('says "%s" with the explanation %s', async (status, explanation, changeCloud) => {
    const app = await launchApp({ entries: [SLACK] });
    await selectTab('Settings');

    await performAction(() => changeCloud(app));

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('says "Offline" with the number of waiting changes', async () => {
    await launchApp({ device: createFakeDevice({ isConnected: false }) });
    await addEntry('Shop', SHOP_SECRET);

    await selectTab('Settings');

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
  });

  test('says "Up to date" once the network has returned', async () => {
    const { network } = await launchApp({ device: createFakeDevice({ isConnected: false }) });
    await addEntry('Shop', SHOP_SECRET);
    await selectTab('Settings');

    await performAction(() => network.setConnected(true));

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('says that the iCloud storage is full', async () => {
    const { device } = await launchApp();
    device.iCloud.server.getAccount(DEFAULT_ACCOUNT_ID).isQuotaExceeded = true;
    await addEntry('Shop', SHOP_SECRET);

    await selectTab('Settings');

    expect(screen.getByText('Your iCloud storage is full')).toBeOnTheScreen();
  });
});

describe('the toggle', () => {
  test('explains what turning sync off does', async () => {
    const { dialogs } = await launchApp();
    await selectTab('Settings');

    await setSwitch('Sync', false);

    expect(dialogs.openDialog.getValue()?.message).toMatch(/this device only.*stays there/);
  });

  test('stays on after Cancel', async () => {
    const app = await launchApp();
    await selectTab('Settings');
    await setSwitch('Sync', false);

    await chooseDialogAction(app, 'Cancel');

    expect(screen.getByRole('switch', { name: 'Sync' })).toBeChecked();
  });

  test('keeps a new entry on the device until turning sync on is confirmed', async () => {
    const app = await launchApp();
    await turnSyncOff(app);
    await selectTab('Codes');
    await addEntry('Shop', SHOP_SECRET);
    await selectTab('Settings');

    await setSwitch('Sync', true);
    expect(listCloudEntries(app.device)).toEqual([]);
    await chooseDialogAction(app, 'Turn On');

    expect(listCloudEntries(app.device)).toMatchObject([{ name: 'Shop' }]);
  });

  test('changes what the delete dialog says about other devices', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await turnSyncOff(app);
    await selectTab('Codes');

    await runRowAction('GitHub', 'delete');

    expect(app.dialogs.openDialog.getValue()?.message).toMatch(/other devices keep it/);
  });
});

describe('a new device', () => {
  test('says that it is checking iCloud until the entries arrive', async () => {
    await launchScenario('newDevice');
    expect(screen.getByText(/^Checking iCloud/)).toBeOnTheScreen();

    await advanceTime(5 * SECOND_MS);

    expect(getRow('GitHub')).toBeOnTheScreen();
  });

  test('can add an entry while it is checking', async () => {
    await launchScenario('newDevice');

    await addEntry('Shop', SHOP_SECRET);

    expect(listRowTitles()).toEqual(['Shop']);
  });

  test('does not claim to be checking while signed out', async () => {
    await launchApp({ device: createFakeDevice({ iCloudAccountId: null }) });

    expect(screen.queryByText(/^Checking iCloud/)).toBeNull();
  });
});

describe('an entry whose secret has not arrived', () => {
  async function launchWithoutSecret(): Promise<RunningApp> {
    const app = await launchApp({ device: createFakeDevice({ keychainDelivery: 'manual' }) });
    await performAction(() => addRemoteEntries(app.device, [GITHUB]));
    return app;
  }

  test('waits for iCloud Keychain and then shows its code', async () => {
    const { device } = await launchWithoutSecret();
    expect(getRow('GitHub')).toHaveTextContent(/Waiting for iCloud Keychain/);

    device.iCloud.keychain.deliverItems(device.state);
    await advanceTime(15 * SECOND_MS);

    expect(screen.getByText(getDisplayedCode(GITHUB))).toBeOnTheScreen();
  });

  test('says that it is not on this device while sync is off', async () => {
    const app = await launchWithoutSecret();

    await turnSyncOff(app);
    await selectTab('Codes');

    expect(getRow('GitHub')).toHaveTextContent(/Secret is not on this device/);
  });

  test('warns before its deletion that it cannot be restored here', async () => {
    const { dialogs } = await launchWithoutSecret();

    await runRowAction('GitHub', 'delete');

    expect(dialogs.openDialog.getValue()?.message).toMatch(/can’t restore it here/);
  });

  test('explains on a tap how to turn iCloud Keychain on', async () => {
    await launchWithoutSecret();

    await pressElement(getRow('GitHub'));

    expect(screen.getByText(/open Settings, tap your name/)).toBeOnTheScreen();
  });
});

describe('a conflict', () => {
  const OTHER_SECRET = SLACK.secret;

  function launchWithConflict(): Promise<RunningApp> {
    return launchApp({ arrange: ({ device }) => seedConflict(device, GITHUB, OTHER_SECRET) });
  }

  test('keeps both secrets, in two marked rows', async () => {
    await launchWithConflict();

    expect(getRow('GitHub, ann, Conflict')).toHaveTextContent(
      getDisplayedCode({ secret: OTHER_SECRET }),
      { exact: false },
    );
    expect(getRow('GitHub \\(conflict\\), ann, Conflict')).toHaveTextContent(
      getDisplayedCode(GITHUB),
      { exact: false },
    );
  });

  test('is explained in the detail', async () => {
    await launchWithConflict();

    await pressButton('Details of GitHub (ann)');

    expect(screen.getByText(/Two devices had different secrets/)).toBeOnTheScreen();
  });

  test('is resolved by deleting one of the entries', async () => {
    const app = await launchWithConflict();

    await deleteEntry(app, 'GitHub \\(conflict\\)');

    expect(queryButton(/, Conflict, /)).toBeNull();
  });
});

describe('Recently Deleted', () => {
  async function launchInRecentlyDeleted(): Promise<RunningApp> {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await deleteOnOtherDevice(app, 'Slack');
    await openSettingsRow('Recently Deleted, 1');
    return app;
  }

  test('counts down the days of an entry that another device deleted', async () => {
    const app = await launchInRecentlyDeleted();
    expect(screen.getByText('30 days left')).toBeOnTheScreen();

    await shiftClock(app, 29 * DAY_MS);

    expect(screen.getByText('1 day left')).toBeOnTheScreen();
  });

  test('restores an entry with its code', async () => {
    const app = await launchInRecentlyDeleted();

    await pressButton('Restore Slack');
    await leaveAndReturn(app);

    expect(screen.getByText(getDisplayedCode(SLACK))).toBeOnTheScreen();
  });

  test('keeps an entry and says so if restoring it fails', async () => {
    const app = await launchInRecentlyDeleted();
    app.keychain.calls.failNext('setItem');

    await pressButton('Restore Slack');

    expect(getDialogTitle(app)).toBe('Couldn’t restore the entry');
    expect(queryButton('Restore Slack')).toBeEnabled();
  });

  test.each([
    { answer: 'Delete Permanently', expectedText: 'No deleted entries' },
    { answer: 'Cancel', expectedText: 'Slack' },
  ])('asks before a permanent deletion, and follows $answer', async ({ answer, expectedText }) => {
    const app = await launchInRecentlyDeleted();
    await pressButton('Delete Permanently Slack');

    await chooseDialogAction(app, answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
