import { screen } from '@testing-library/react-native';

import { listCloudEntries } from '../fakes/seeding';
import { launchApp, launchLockedApp, performAction, type RunningApp } from '../support/launchApp';
import { launchWithDraft } from '../support/launchOnScreen';
import { getDialogTitle, getFormValues, listRowTitles } from '../support/screenQueries';
import { GITHUB, SHOP_SECRET, SHOP_URI, SHOP_VALUES, TYPED_VALUES } from '../support/testEntries';
import {
  answerPrompt,
  chooseDialogAction,
  enterText,
  leaveAndReturn,
  openLink,
  openSettingsRow,
  pressButton,
  runRowAction,
} from '../support/userActions';

describe('a link', () => {
  test('that launches the app is held until the unlock', async () => {
    const app = await launchLockedApp({ arrange: ({ links }) => links.setInitialUrl(SHOP_URI) });
    expect(screen.queryByLabelText('Secret')).toBeNull();

    await answerPrompt(app, 'succeeded');

    expect(getFormValues()).toEqual(SHOP_VALUES);
  });

  test('that arrives in the background opens after the unlock', async () => {
    const app = await launchApp();
    await performAction(app.appLifecycle.moveToBackground);
    await openLink(app, SHOP_URI);

    await performAction(app.appLifecycle.moveToForeground);

    expect(getFormValues()).toEqual(SHOP_VALUES);
  });

  test('that arrives while unlocked fills the form and saves nothing', async () => {
    const app = await launchApp();

    await openLink(app, SHOP_URI);

    expect(getFormValues()).toEqual(SHOP_VALUES);
    expect(listCloudEntries(app.device)).toEqual([]);
  });

  test('is saved into Codes although Settings was open', async () => {
    const app = await launchApp();
    await openSettingsRow('About');
    await openLink(app, SHOP_URI);

    await pressButton('Save');

    expect(listRowTitles()).toEqual(['Shop (ann)']);
  });

  test('that is saved above a changed edit form returns to it on Keep Editing', async () => {
    const app = await launchApp({ entries: [GITHUB] });
    await runRowAction('GitHub', 'rename');
    await enterText('Name', 'Work');
    await openLink(app, SHOP_URI);
    await pressButton('Save');

    await chooseDialogAction(app, 'Keep Editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
  });

  test('opens only once', async () => {
    const app = await launchApp({ arrange: ({ links }) => links.setInitialUrl(SHOP_URI) });
    await pressButton('Save');

    await leaveAndReturn(app);

    expect(screen.queryByLabelText('Secret')).toBeNull();
  });

  test('with unsupported parameters is refused', async () => {
    const app = await launchApp();

    await openLink(app, `${SHOP_URI}&algorithm=SHA256`);

    expect(getDialogTitle(app)).toBe('Only standard 30-second 6-digit TOTP codes are supported');
  });

  test.each([
    { answer: 'Replace', expectedValues: SHOP_VALUES },
    { answer: 'Cancel', expectedValues: TYPED_VALUES },
  ])('asks before it replaces a draft, and follows $answer', async ({ answer, expectedValues }) => {
    const app = await launchWithDraft();
    await openLink(app, SHOP_URI);

    await chooseDialogAction(app, answer);

    expect(getFormValues()).toEqual(expectedValues);
  });

  test('without a label takes no name from the draft that it replaces', async () => {
    const app = await launchWithDraft();
    await openLink(app, `otpauth://totp/?secret=${SHOP_SECRET}`);

    await chooseDialogAction(app, 'Replace');

    expect(getFormValues().name).toBe('');
  });

  test('that is opened twice keeps the edited name', async () => {
    const app = await launchApp();
    await openLink(app, SHOP_URI);
    await enterText('Name', 'My shop');

    await openLink(app, SHOP_URI);

    expect(getFormValues().name).toBe('My shop');
  });

  test('waits behind the Paywall for the purchase', async () => {
    const app = await launchApp({ elapsedTrialDays: 8 });
    await openLink(app, SHOP_URI);
    expect(screen.queryByLabelText('Secret')).toBeNull();

    await pressButton(/^Buy once/);

    expect(getFormValues()).toEqual(SHOP_VALUES);
  });
});

describe('an opened CSV file', () => {
  function launchWithFile(): Promise<RunningApp> {
    return launchLockedApp({
      arrange: ({ fileSharing, links }) =>
        links.setInitialUrl(fileSharing.addInboxCopy('codes.csv')),
    });
  }

  test('is refused after the unlock', async () => {
    const app = await launchWithFile();
    expect(getDialogTitle(app)).toBeUndefined();

    await answerPrompt(app, 'succeeded');

    expect(getDialogTitle(app)).toBe('Import is not supported');
  });

  test('has its copy deleted before the unlock', async () => {
    const { fileSharing } = await launchWithFile();

    expect(fileSharing.listInboxFileUrls()).toEqual([]);
  });
});
