import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/core/time';
import { advanceTime, launchApp, relaunchApp } from '../support/launchApp';
import { launchWithDraft } from '../support/launchOnScreen';
import {
  getDialogTitle,
  getFormValues,
  listRowTitles,
  queryHeading,
} from '../support/screenQueries';
import { TYPED_VALUES } from '../support/testEntries';
import {
  chooseDialogAction,
  expireTrial,
  leaveAndReturn,
  openManualForm,
  pressButton,
  selectTab,
} from '../support/userActions';

describe('a draft', () => {
  test('survives the lock', async () => {
    const app = await launchWithDraft();

    await leaveAndReturn(app);

    expect(getFormValues()).toEqual(TYPED_VALUES);
  });

  test('can be saved after the lock', async () => {
    const app = await launchWithDraft();
    await leaveAndReturn(app);

    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Bank']);
  });

  test('does not survive a relaunch', async () => {
    const app = await launchWithDraft();

    await relaunchApp(app);

    expect(queryHeading('No entries yet')).toBeOnTheScreen();
  });

  test('survives a change to Scan and back', async () => {
    await launchWithDraft();

    await selectTab('Scan');
    await selectTab('Manual');

    expect(getFormValues()).toEqual(TYPED_VALUES);
  });

  test('waits behind the Paywall and returns after the purchase', async () => {
    const app = await launchWithDraft();
    await expireTrial(app);
    expect(screen.getByText(/save the entry you were adding/)).toBeOnTheScreen();

    await pressButton(/^Buy once/);

    expect(getFormValues()).toEqual(TYPED_VALUES);
  });

  test('is saved once if the app locks during the save', async () => {
    const app = await launchWithDraft();
    app.keychain.setDelay(200);
    await pressButton('Save');

    await leaveAndReturn(app);
    await advanceTime(2 * SECOND_MS);

    expect(listRowTitles()).toEqual(['Bank']);
  });
});

describe('Cancel', () => {
  test('closes an empty form without a question', async () => {
    const app = await launchApp();
    await openManualForm();

    await pressButton('Cancel');

    expect(getDialogTitle(app)).toBeUndefined();
    expect(queryHeading('No entries yet')).toBeOnTheScreen();
  });

  test('of an empty form does not reopen it at the next unlock', async () => {
    const app = await launchApp();
    await openManualForm();
    await pressButton('Cancel');

    await leaveAndReturn(app);

    expect(queryHeading('No entries yet')).toBeOnTheScreen();
  });

  test('then Keep Editing keeps the text', async () => {
    const app = await launchWithDraft();
    await pressButton('Cancel');
    expect(getDialogTitle(app)).toBe('Discard this entry?');

    await chooseDialogAction(app, 'Keep Editing');

    expect(getFormValues()).toEqual(TYPED_VALUES);
  });

  test('then Discard leaves an empty form for the next entry', async () => {
    const app = await launchWithDraft();
    await pressButton('Cancel');

    await chooseDialogAction(app, 'Discard');
    await pressButton('Enter secret');

    expect(getFormValues()).toEqual({ name: '', account: '', secret: '' });
  });

  test('then Discard does not reopen the form at the next unlock', async () => {
    const app = await launchWithDraft();
    await pressButton('Cancel');

    await chooseDialogAction(app, 'Discard');
    await leaveAndReturn(app);

    expect(queryHeading('No entries yet')).toBeOnTheScreen();
  });

  test('then a lock keeps the text', async () => {
    const app = await launchWithDraft();
    await pressButton('Cancel');

    await leaveAndReturn(app);

    expect(getFormValues()).toEqual(TYPED_VALUES);
  });
});
