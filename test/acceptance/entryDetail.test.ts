import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/core/time';
import { launchApp, type RunningApp } from '../support/launchApp';
import { launchInDetail } from '../support/launchOnScreen';
import {
  getDialogTitle,
  getRow,
  listRowTitles,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { GITHUB, SLACK, TWO_ENTRIES } from '../support/testEntries';
import { getDisplayedCode, getExpectedCode, NEXT_PERIOD_TIME } from '../support/totpOracle';
import {
  chooseDialogAction,
  deleteOnOtherDevice,
  enterText,
  pressButton,
  pressReturn,
  runRowAction,
  shiftClock,
} from '../support/userActions';

async function launchInChangedForm(): Promise<RunningApp> {
  const app = await launchInDetail();
  await pressButton('Name, GitHub');
  await enterText('Name', 'Work');
  return app;
}

describe('the detail', () => {
  test('shows the name, account, code, countdown and creation date', async () => {
    await launchInDetail();

    expect(queryHeading('GitHub')).toBeOnTheScreen();
    expect(queryButton('Account, ann')).toBeOnTheScreen();
    expect(screen.getByText(getDisplayedCode(GITHUB))).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: '30 seconds left' })).toBeOnTheScreen();
    expect(screen.getByText(/2026/)).toBeOnTheScreen();
  });

  test('copies the code of the new period', async () => {
    const app = await launchInDetail();
    await shiftClock(app, 30 * SECOND_MS);

    await pressButton('Copy code');

    expect(app.clipboard.getText()).toBe(getExpectedCode(GITHUB, NEXT_PERIOD_TIME));
  });

  test('gives automatic time as the first hint for a wrong code', async () => {
    await launchInDetail();

    await pressButton('Code not working?');

    const hints = screen.getAllByText(/automatic time|Check the account|set up again/);
    expect(hints.map(({ props }) => props.children)).toEqual([
      'Turn on automatic time',
      'Check the account',
      'Was it set up again?',
    ]);
  });

  test('returns to Codes after Delete', async () => {
    const app = await launchInDetail();

    await pressButton('Delete');
    await chooseDialogAction(app, 'Delete');

    expect(listRowTitles()).toEqual(['Slack']);
  });
});

describe('editing', () => {
  test('shows the new name in the detail', async () => {
    await launchInChangedForm();

    await pressButton('Save');

    expect(queryHeading('Work')).toBeOnTheScreen();
  });

  test('from a row changes its account and keeps its code', async () => {
    await launchApp({ entries: TWO_ENTRIES });
    await runRowAction('Slack', 'rename');
    await enterText('Account', 'bob');

    await pressReturn('Account');

    expect(getRow('Slack, bob')).toHaveTextContent(getDisplayedCode(SLACK), { exact: false });
  });

  test('refuses an empty name', async () => {
    await launchInChangedForm();
    await enterText('Name', ' ');

    await pressButton('Save');

    expect(screen.getByText(/^Enter a name/)).toBeOnTheScreen();
  });

  test('keeps the form and says so if the save fails', async () => {
    const { database } = await launchInChangedForm();
    database.calls.failNext('executeBatch');

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save this entry')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
  });

  test('keeps the old name after Cancel and Discard', async () => {
    const app = await launchInChangedForm();

    await pressButton('Cancel');
    await chooseDialogAction(app, 'Discard');

    expect(queryHeading('GitHub')).toBeOnTheScreen();
  });
});

describe('a deletion on another device', () => {
  test.each([
    ['the detail', launchInDetail],
    ['a changed form and the detail under it', launchInChangedForm],
  ])('closes %s without a question', async (_screens, launch) => {
    const app = await launch();

    await deleteOnOtherDevice(app, 'GitHub');

    expect(listRowTitles()).toEqual(['Slack']);
    expect(getDialogTitle(app)).toBeUndefined();
  });

  test('leaves nothing for an open Discard question to close', async () => {
    const app = await launchInChangedForm();
    await pressButton('Cancel');
    await deleteOnOtherDevice(app, 'GitHub');

    await chooseDialogAction(app, 'Discard');

    expect(listRowTitles()).toEqual(['Slack']);
  });

  test('leaves the detail of another entry open', async () => {
    const app = await launchInDetail();

    await deleteOnOtherDevice(app, 'Slack');

    expect(queryHeading('GitHub')).toBeOnTheScreen();
  });
});
