import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { getDialogTitle, listRowTitles, queryHeading } from '../support/screenQueries';
import { GITHUB, TWO_ENTRIES } from '../support/testEntries';
import {
  chooseDialogAction,
  deleteEntry,
  deleteOnOtherDevice,
  longPressRow,
  runRowAction,
} from '../support/userActions';

describe('the menu of a long press', () => {
  test('offers Copy, Details, Rename and Delete', async () => {
    const { dialogs } = await launchApp({ entries: TWO_ENTRIES });

    await longPressRow('GitHub');

    expect(dialogs.openDialog.getValue()).toMatchObject({
      type: 'actionSheet',
      title: 'GitHub (ann)',
      actions: [{ label: 'Copy' }, { label: 'Details' }, { label: 'Rename' }, { label: 'Delete' }],
    });
  });

  test('opens the form of its entry on Rename', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await longPressRow('Slack');

    await chooseDialogAction(app, 'Rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Slack');
  });
});

describe('Delete', () => {
  test('names the entry and says that other devices are affected', async () => {
    const { dialogs } = await launchApp({ entries: TWO_ENTRIES });

    await runRowAction('GitHub', 'delete');

    expect(dialogs.openDialog.getValue()).toMatchObject({
      title: 'Delete “GitHub (ann)”?',
      message: expect.stringContaining('also be deleted on your other devices'),
    });
  });

  test('keeps the entry on Cancel', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await runRowAction('GitHub', 'delete');

    await chooseDialogAction(app, 'Cancel');

    expect(listRowTitles()).toHaveLength(2);
  });

  test('shows the empty state after the last entry', async () => {
    const app = await launchApp({ entries: [GITHUB] });

    await deleteEntry(app, 'GitHub');

    expect(queryHeading('No entries yet')).toBeOnTheScreen();
  });

  test('reports no failure if another device deletes the entry before the confirmation', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    await runRowAction('GitHub', 'delete');
    await deleteOnOtherDevice(app, 'GitHub');

    await chooseDialogAction(app, 'Delete');

    expect(getDialogTitle(app)).toBeUndefined();
  });

  test('keeps the entry and says so if it fails', async () => {
    const app = await launchApp({ entries: TWO_ENTRIES });
    app.database.calls.failNext('executeBatch');

    await deleteEntry(app, 'GitHub');

    expect(getDialogTitle(app)).toBe('Couldn’t delete the entry');
    expect(listRowTitles()).toHaveLength(2);
  });
});
