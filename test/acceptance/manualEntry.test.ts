import { fireEvent, screen } from '@testing-library/react-native';

import { listCloudEntries } from '../fakes/seeding';
import { launchApp, performAction, relaunchApp, type RunningApp } from '../support/launchApp';
import { getFieldLabelOf } from '../support/renderedTree';
import { getButton, getFormValues, listRowTitles } from '../support/screenQueries';
import { SHOP_SECRET, SHOP_URI, SHOP_VALUES, SLACK } from '../support/testEntries';
import { getDisplayedCode } from '../support/totpOracle';
import {
  addEntry,
  enterText,
  fillManualForm,
  openManualForm,
  pressButton,
  pressReturn,
} from '../support/userActions';

describe('the form', () => {
  test('accepts a secret in lower case with spaces and hyphens', async () => {
    await launchApp();

    await addEntry('Shop', 'jbsw y3dp-ehpk 3pxp');

    expect(screen.getByText(getDisplayedCode({ secret: SHOP_SECRET }))).toBeOnTheScreen();
  });

  test('saves on Return in the Secret field', async () => {
    await launchApp();
    await fillManualForm('Shop', SHOP_SECRET);

    await pressReturn('Secret');

    expect(listRowTitles()).toEqual(['Shop']);
  });

  test('neither corrects nor suggests a secret', async () => {
    await launchApp();

    await openManualForm();

    expect(screen.getByLabelText('Secret').props).toMatchObject({
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
    });
  });

  test('is empty again for the next entry', async () => {
    await launchApp();
    await addEntry('Shop', SHOP_SECRET);

    await openManualForm();

    expect(getFormValues()).toEqual({ name: '', account: '', secret: '' });
  });

  test.each(['Name', 'Secret'])('is filled by a URI that is pasted into %s', async (label) => {
    await launchApp();
    await openManualForm();

    await enterText(label, SHOP_URI);

    expect(getFormValues()).toEqual(SHOP_VALUES);
  });

  test('is filled by a URI from the Paste button', async () => {
    await launchApp({ arrange: ({ clipboard }) => clipboard.setText(SHOP_URI) });
    await openManualForm();

    await pressButton('Paste');

    expect(getFormValues()).toEqual(SHOP_VALUES);
  });
});

describe('an inline error', () => {
  test.each([
    ['Name', '  ', 'Enter a name, such as the website or app'],
    ['Name', 'n'.repeat(65), 'A name can have up to 64 characters'],
    ['Account', 'a'.repeat(129), 'An account can have up to 128 characters'],
    ['Secret', '', 'The secret is missing'],
    ['Secret', 'JBSWY3DPEHPK3PX0', 'Check the “0”.'],
    ['Secret', 'JBSWY3DP', 'This secret is too short'],
    ['Secret', 'https://example.com', 'Not an authenticator QR code'],
    ['Secret', `${SHOP_URI}&digits=8`, 'Only standard 30-second 6-digit TOTP codes are supported'],
    ['Secret', `${SHOP_URI}\n${SHOP_URI}`, 'Import is not supported'],
  ])('under %s prevents saving (case %#)', async (label, text, message) => {
    const { device } = await launchApp();
    await fillManualForm('Shop', SHOP_SECRET);
    await enterText(label, text);

    await pressButton('Save');

    expect(getFieldLabelOf(screen.getByText(message))).toBe(label);
    expect(listCloudEntries(device)).toEqual([]);
  });

  test('refuses a 10 MB paste at once and keeps it out of the field', async () => {
    await launchApp();
    await openManualForm();

    await enterText('Secret', 'A'.repeat(10_000_000));

    expect(screen.getByText('This text is too long')).toBeOnTheScreen();
    expect(getFormValues().secret).toBe('');
  });

  test('says that the clipboard has nothing to paste', async () => {
    await launchApp();
    await openManualForm();

    await pressButton('Paste');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  test('of the name stays when there is nothing to paste', async () => {
    await launchApp();
    await addEntry('', '');

    await pressButton('Paste');

    expect(screen.getByText(/^Enter a name/)).toBeOnTheScreen();
  });

  test('disappears when its own field changes', async () => {
    await launchApp();
    await addEntry('', '');

    await enterText('Name', 'S');

    expect(screen.queryByText(/^Enter a name/)).toBeNull();
    expect(screen.getByText('The secret is missing')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  test('name shows a warning and still saves', async () => {
    await launchApp({ entries: [SLACK] });
    await fillManualForm('slack', SHOP_SECRET);
    expect(screen.getByText('An entry named “Slack” already exists')).toBeOnTheScreen();

    await pressButton('Save');

    expect(listRowTitles().sort()).toEqual(['Slack', 'slack']);
  });

  test('secret names the existing entry and is not saved', async () => {
    const { device } = await launchApp({ entries: [SLACK] });

    await addEntry('Chat', SLACK.secret.toLowerCase());

    expect(screen.getByText('This secret already exists as Slack')).toBeOnTheScreen();
    expect(listCloudEntries(device)).toHaveLength(1);
  });

  test('secret is saved by "Save anyway"', async () => {
    await launchApp({ entries: [SLACK] });
    await addEntry('Chat', SLACK.secret);

    await pressButton('Save anyway');

    expect(listRowTitles().sort()).toEqual(['Chat', 'Slack']);
  });
});

describe('Save', () => {
  test('makes one entry from two quick taps', async () => {
    const { device } = await launchApp();
    await fillManualForm('Shop', SHOP_SECRET);
    const saveButton = getButton('Save');

    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listCloudEntries(device)).toHaveLength(1);
  });

  describe.each<[string, (app: RunningApp) => void]>([
    ['keychain', ({ keychain }) => keychain.calls.failNext('setItem')],
    ['database', ({ database }) => database.calls.failNext('executeBatch')],
  ])('that fails in the %s', (_service, injectFailure) => {
    async function failToSave(): Promise<RunningApp> {
      const app = await launchApp();
      injectFailure(app);
      await addEntry('Shop', SHOP_SECRET);
      return app;
    }

    test('keeps the form and says so', async () => {
      await failToSave();

      expect(screen.getByText('Couldn’t save this entry')).toBeOnTheScreen();
      expect(getFormValues()).toMatchObject({ name: 'Shop', secret: SHOP_SECRET });
    });

    test('makes one entry on the second attempt, also after a relaunch', async () => {
      const app = await failToSave();

      await pressButton('Save');
      await relaunchApp(app);

      expect(listRowTitles()).toEqual(['Shop']);
    });
  });
});
