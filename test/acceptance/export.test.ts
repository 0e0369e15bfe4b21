import { screen } from '@testing-library/react-native';
import { URI } from 'otpauth';

import { SECOND_MS } from '../../src/core/time';
import { AFFECTED_ENTRY } from '../fakes/scenarios';
import { addRemoteEntries } from '../fakes/seeding';
import {
  advanceTime,
  launchApp,
  performAction,
  relaunchApp,
  type RunningApp,
} from '../support/launchApp';
import { queryButton, queryHeading } from '../support/screenQueries';
import { GITHUB, SLACK, TWO_ENTRIES } from '../support/testEntries';
import { leaveAndReturn, openSettingsRow, pressButton, pressElement } from '../support/userActions';

async function launchInExport(): Promise<RunningApp> {
  const app = await launchApp({ entries: TWO_ENTRIES });
  await openSettingsRow('Export CSV');
  return app;
}

async function launchInShareSheet(): Promise<RunningApp> {
  const app = await launchInExport();
  await pressButton('Export 2 entries');
  expect(app.fileSharing.listTemporaryFileUrls()).toHaveLength(1);
  return app;
}

async function launchInSlowExport(): Promise<RunningApp> {
  const app = await launchInExport();
  app.keychain.setDelay(SECOND_MS);
  await pressButton('Export 2 entries');
  return app;
}

describe('before the export', () => {
  test('a cancelled authentication stays in Settings', async () => {
    const { deviceAuthentication } = await launchApp({ entries: TWO_ENTRIES });
    deviceAuthentication.prompt.setAutomaticAnswer('cancelled');

    await openSettingsRow('Export CSV');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('the warning comes before any file is written', async () => {
    const { fileSharing } = await launchInExport();

    expect(screen.getByText(/secrets in plaintext/)).toBeOnTheScreen();
    expect(screen.getByText(/does not import the file/)).toBeOnTheScreen();
    expect(fileSharing.listTemporaryFileUrls()).toEqual([]);
  });

  test('an empty app says that there is nothing to export', async () => {
    await launchApp();

    await openSettingsRow('Export CSV');

    expect(queryHeading('Nothing to export')).toBeOnTheScreen();
  });
});

test('the second format has one otpauth URI per entry', async () => {
  const { fileSharing } = await launchInExport();
  await pressElement(screen.getByRole('radio', { name: /^Authenticator links/ }));

  await pressButton('Export 2 entries');

  const lines = fileSharing.shareSheet.requests[0].contents.split('\n');
  expect(lines.map((line) => URI.parse(line).secret.base32)).toEqual([GITHUB.secret, SLACK.secret]);
});

describe('a slow export', () => {
  test('shows its progress', async () => {
    await launchInSlowExport();

    await advanceTime(SECOND_MS);

    expect(screen.getByRole('progressbar', { name: 'Preparing 1 of 2 entries' })).toBeOnTheScreen();
  });

  test.each<[string, (app: RunningApp) => Promise<void>]>([
    ['"Stop export"', () => pressButton('Stop export')],
    ['Cancel', () => pressButton('Cancel')],
    ['the lock', leaveAndReturn],
  ])('shares nothing after %s', async (_exit, interruptExport) => {
    const app = await launchInSlowExport();

    await interruptExport(app);
    await advanceTime(6 * SECOND_MS);

    expect(app.fileSharing.shareSheet.requests).toEqual([]);
  });
});

describe('the share sheet', () => {
  test.each<[string, (app: RunningApp) => Promise<unknown>]>([
    ['sharing', (app) => performAction(() => app.fileSharing.shareSheet.answer('shared'))],
    ['cancelling', (app) => performAction(() => app.fileSharing.shareSheet.answer('cancelled'))],
    ['Cancel, if it never settles', () => pressButton('Cancel')],
    ['the lock', (app) => performAction(app.appLifecycle.moveToBackground)],
    ['a relaunch', relaunchApp],
  ])('leaves no file after %s', async (_exit, closeSheet) => {
    const app = await launchInShareSheet();

    await closeSheet(app);

    expect(app.fileSharing.listTemporaryFileUrls()).toEqual([]);
  });

  test('is followed by a confirmation', async () => {
    const { fileSharing } = await launchInShareSheet();

    await performAction(() => fileSharing.shareSheet.answer('shared'));

    expect(queryHeading('Exported')).toBeOnTheScreen();
  });

  test('does not keep the confirmation for the next export', async () => {
    const { fileSharing } = await launchInShareSheet();
    await performAction(() => fileSharing.shareSheet.answer('shared'));

    await pressButton('Done');
    await pressButton('Export CSV');

    expect(queryButton('Export 2 entries')).toBeOnTheScreen();
  });
});

describe('an entry without its secret', () => {
  async function startIncompleteExport(): Promise<RunningApp> {
    const app = await launchInExport();
    await performAction(() =>
      addRemoteEntries(app.device, [AFFECTED_ENTRY], { shouldDeliverSecrets: false }),
    );
    await pressButton('Export 3 entries');
    return app;
  }

  test('is named before anything is shared', async () => {
    const { fileSharing } = await startIncompleteExport();

    expect(
      screen.getByText(/not on this device.*Coinbase \(ann@example\.com\)/s),
    ).toBeOnTheScreen();
    expect(fileSharing.shareSheet.requests).toEqual([]);
  });

  test('is left out when the user exports the others', async () => {
    const { fileSharing } = await startIncompleteExport();

    await pressButton('Export the other 2 entries');

    expect(fileSharing.shareSheet.requests[0].contents).not.toContain('Coinbase');
  });
});

test.each<[string, (app: RunningApp) => void]>([
  ['read', ({ keychain }) => keychain.calls.failNext('getItem')],
  ['write', ({ fileSharing }) => fileSharing.calls.failNext('writeTemporaryFile')],
])('a %s error fails the export and says so', async (_operation, injectFailure) => {
  const app = await launchInExport();
  injectFailure(app);

  await pressButton('Export 2 entries');

  expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
  expect(app.fileSharing.shareSheet.requests).toEqual([]);
});
