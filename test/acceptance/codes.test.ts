import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/core/time';
import { LIGHT_COLORS } from '../../src/ui/tokens';
import { createSampleEntry } from '../fakes/sampleEntries';
import { AFFECTED_ENTRY } from '../fakes/scenarios';
import {
  advanceTime,
  launchApp,
  launchScenario,
  performAction,
  relaunchApp,
} from '../support/launchApp';
import { getBackgroundColor } from '../support/renderedTree';
import { CODE_PATTERN, getRow, listRowTitles, queryHeading } from '../support/screenQueries';
import { GITHUB, SHOP_SECRET, SLACK, TWO_ENTRIES } from '../support/testEntries';
import { getDisplayedCode, getExpectedCode } from '../support/totpOracle';
import {
  addEntry,
  enterText,
  pressButton,
  pressElement,
  pressReturn,
} from '../support/userActions';

describe('the list', () => {
  test('sorts by name without regard to case', async () => {
    await launchApp({ entries: ['Zoom', 'amazon', 'Bank'].map((name) => createSampleEntry(name)) });

    expect(listRowTitles()).toEqual(['amazon', 'Bank', 'Zoom']);
  });

  test('shows placeholders, and not the empty state, until it has loaded', async () => {
    await launchApp({
      entries: TWO_ENTRIES,
      arrange: ({ database }) => database.calls.intercept(() => ({ type: 'hang' })),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading entries' })).toBeOnTheScreen();
    expect(queryHeading('No entries yet')).toBeNull();
  });

  test('shows a saved entry after a relaunch', async () => {
    const app = await launchApp();
    await addEntry('Shop', SHOP_SECRET);

    await relaunchApp(app);

    expect(screen.getByText(getDisplayedCode({ secret: SHOP_SECRET }))).toBeOnTheScreen();
  });

  test('says that a secret could not be read', async () => {
    await launchScenario('unreadableSecret');

    expect(getRow('Coinbase')).toHaveTextContent(/Couldn’t read the secret/);
  });

  test('reads an unreadable secret again on a tap', async () => {
    const { clipboard, keychain } = await launchScenario('unreadableSecret');
    keychain.calls.intercept(null);

    await pressElement(getRow('Coinbase'));

    expect(clipboard.getText()).toBe(getExpectedCode(AFFECTED_ENTRY));
  });

  test.each([
    { width: 320, columnCount: 1 },
    { width: 834, columnCount: 1 },
    { width: 1194, columnCount: 2 },
  ])('has $columnCount column(s) at $width points', async ({ width, columnCount }) => {
    const { display } = await launchApp({ entries: TWO_ENTRIES });

    await performAction(() => display.setWindowMetrics({ width }));

    expect(screen.UNSAFE_getByType(FlashList).props.numColumns).toBe(columnCount);
  });
});

describe('search', () => {
  const ENTRIES = [GITHUB, createSampleEntry('École'), { ...SLACK, name: 'Work chat' }];

  test.each([
    { field: 'name, in any case', query: 'GITH', title: 'GitHub (ann)' },
    { field: 'name, without its accents', query: 'ecole', title: 'École' },
    { field: 'account', query: 'ann', title: 'GitHub (ann)' },
    { field: 'issuer', query: 'slack', title: 'Work chat' },
  ])('finds an entry by its $field', async ({ query, title }) => {
    await launchApp({ entries: ENTRIES });

    await enterText('Search', query);

    expect(listRowTitles()).toEqual([title]);
  });

  test('shows the code of the result in a recycled row', async () => {
    await launchApp({ entries: ENTRIES });

    await enterText('Search', 'slack');

    expect(screen.getByText(CODE_PATTERN)).toHaveTextContent(getDisplayedCode(SLACK));
  });

  test('says when nothing matches', async () => {
    await launchApp({ entries: ENTRIES });

    await enterText('Search', 'bank');

    expect(queryHeading('No results')).toBeOnTheScreen();
  });

  test('shows every entry after "Clear search"', async () => {
    await launchApp({ entries: ENTRIES });
    await enterText('Search', 'bank');

    await pressButton('Clear search');

    expect(listRowTitles()).toHaveLength(3);
  });

  test('copies the first result on Return', async () => {
    const { clipboard } = await launchApp({ entries: ENTRIES });
    await enterText('Search', 'slack');

    await pressReturn('Search');

    expect(clipboard.getText()).toBe(getExpectedCode(SLACK));
  });

  test.each(['', 'bank'])('copies nothing on Return for the query "%s"', async (query) => {
    const { clipboard } = await launchApp({ entries: ENTRIES });
    await enterText('Search', query);

    await pressReturn('Search');

    expect(clipboard.writes).toEqual([]);
  });
});

describe('a new row', () => {
  function isRowHighlighted(name: string): boolean {
    return getBackgroundColor(getRow(name)) === LIGHT_COLORS.accentTint;
  }

  test('is the only one that is highlighted', async () => {
    await launchApp({ entries: TWO_ENTRIES });

    await addEntry('Shop', SHOP_SECRET);

    expect(['GitHub', 'Shop', 'Slack'].filter(isRowHighlighted)).toEqual(['Shop']);
  });

  test('loses its highlight after 3 seconds', async () => {
    await launchApp();
    await addEntry('Shop', SHOP_SECRET);

    await advanceTime(3 * SECOND_MS);

    expect(isRowHighlighted('Shop')).toBe(false);
  });

  test.each(['github', 'bank'])('is shown although the search "%s" was active', async (query) => {
    await launchApp({ entries: TWO_ENTRIES });
    await enterText('Search', query);

    await addEntry('Shop', SHOP_SECRET);

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
    expect(isRowHighlighted('Shop')).toBe(true);
  });
});
