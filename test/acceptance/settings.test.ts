import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import { getDialogTitle } from '../support/screenQueries';
import { openSettingsRow, selectTab, setSwitch } from '../support/userActions';

test.each([
  ['the version', 'Version 1.0.0'],
  ['that no data is collected', 'No data is collected.'],
  ['the credit for the logos', /Simple Icons.*Font Awesome Free.*CC BY 4\.0/],
])('About shows %s', async (_description, text) => {
  await launchApp();

  await openSettingsRow('About');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('"Codes not working?" opens the hint about automatic time', async () => {
  await launchApp();

  await openSettingsRow('Codes not working?');

  expect(screen.getByText('Turn on automatic time')).toBeOnTheScreen();
});

test('Auto-copy stays on and reports the failure if it cannot be saved', async () => {
  const app = await launchApp();
  await selectTab('Settings');
  app.database.calls.failNext('executeBatch');

  await setSwitch('Auto-copy', false);

  expect(getDialogTitle(app)).toBe('Couldn’t change Auto-copy');
  expect(screen.getByRole('switch', { name: 'Auto-copy' })).toBeChecked();
});
