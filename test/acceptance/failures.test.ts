import { screen } from '@testing-library/react-native';

import { takeConsoleMessages } from '../support/consoleGuard';
import { launchApp, launchScenario } from '../support/launchApp';
import { getRow, listRowTitles, queryHeading } from '../support/screenQueries';
import { TWO_ENTRIES } from '../support/testEntries';
import { pressButton } from '../support/userActions';

describe('a failure', () => {
  test('of the database shows an error and not an empty list', async () => {
    await launchScenario('storageError');

    expect(queryHeading('Couldn’t open your entries')).toBeOnTheScreen();
  });

  test('of the database is resolved by "Try again"', async () => {
    const { database } = await launchScenario('storageError');
    database.calls.intercept(null);

    await pressButton('Try again');

    expect(getRow('GitHub')).toBeOnTheScreen();
  });

  test('to read a newer format asks for an update', async () => {
    await launchApp({
      arrange: ({ database }) => database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]),
    });

    expect(queryHeading('Update Authenticator')).toBeOnTheScreen();
  });

  describe('while rendering', () => {
    async function openFailingScanner(): Promise<void> {
      const { qrScanner } = await launchApp({ entries: TWO_ENTRIES });
      qrScanner.CameraView = () => {
        throw new Error('Injected render failure');
      };
      await pressButton('Add Entry');
      expect(takeConsoleMessages()).toEqual([expect.stringContaining('Injected render failure')]);
    }

    test('shows a message for the user and not the error', async () => {
      await openFailingScanner();

      expect(queryHeading('Something went wrong')).toBeOnTheScreen();
      expect(screen.queryByText(/Injected/)).toBeNull();
    });

    test('offers a way back to Codes', async () => {
      await openFailingScanner();

      await pressButton('Back to Codes');

      expect(listRowTitles()).toHaveLength(2);
    });
  });
});
