import {
  MIN_WIDE_WINDOW_WIDTH,
  SCREEN_MARGIN,
  SIDEBAR_WIDTH,
  WIDE_SCREEN_MARGIN,
} from '../../ui/tokens';
import { CODE_WIDTH_RATIO } from '../CodeText';
import { COLUMN_GAP, getRowLayout } from './rowLayout';

const MIN_WINDOW_WIDTH = 320;
const MAX_WINDOW_WIDTH = 3008;
const WINDOW_WIDTHS = Array.from(
  { length: MAX_WINDOW_WIDTH - MIN_WINDOW_WIDTH + 1 },
  (_, index) => MIN_WINDOW_WIDTH + index,
);

// The Dynamic Type multipliers of React Native on iOS.
const STANDARD_FONT_SCALES = [0.823, 0.882, 0.941, 1, 1.118, 1.235, 1.353];
const ACCESSIBILITY_FONT_SCALES = [1.786, 2.143, 2.643, 3.143, 3.571];

/** A code could always fit by shrinking, so it also has to stay larger than body text. */
const MIN_CODE_FONT_SIZE = 20;

function measureRow(windowWidth: number, fontScale: number) {
  const isWide = windowWidth >= MIN_WIDE_WINDOW_WIDTH;
  const contentWidth = isWide ? windowWidth - SIDEBAR_WIDTH : windowWidth;
  const screenMargin = isWide ? WIDE_SCREEN_MARGIN : SCREEN_MARGIN;
  const isLargeText = ACCESSIBILITY_FONT_SCALES.includes(fontScale);
  const layout = getRowLayout({ contentWidth, screenMargin, fontScale, isLargeText });
  return {
    ...layout,
    cardWidth: (contentWidth - 2 * screenMargin + COLUMN_GAP) / layout.columnCount - COLUMN_GAP,
    codeWidth: layout.codeFontSize * CODE_WIDTH_RATIO,
    /** Everything but the current code on the line of the icon. */
    iconLineWidth:
      layout.padding +
      layout.iconSize +
      layout.iconGap +
      layout.nextCodeFontSize * CODE_WIDTH_RATIO +
      layout.detailsWidth,
  };
}

type Row = ReturnType<typeof measureRow>;

function listWindowWidthsWhere(fontScale: number, predicate: (row: Row) => boolean): number[] {
  return WINDOW_WIDTHS.filter((windowWidth) => predicate(measureRow(windowWidth, fontScale)));
}

describe('at every window width', () => {
  test.each(STANDARD_FONT_SCALES)('both codes fit on one line at font scale %d', (fontScale) => {
    const isOverflowing = (row: Row) => row.iconLineWidth + row.codeWidth > row.cardWidth;

    expect(listWindowWidthsWhere(fontScale, isOverflowing)).toEqual([]);
  });

  test.each(ACCESSIBILITY_FONT_SCALES)(
    'the code fits its own line at font scale %d',
    (fontScale) => {
      const isOverflowing = (row: Row) => row.codeWidth + 2 * row.padding > row.cardWidth;

      expect(listWindowWidthsWhere(fontScale, isOverflowing)).toEqual([]);
    },
  );

  test.each(ACCESSIBILITY_FONT_SCALES)(
    'the next code fits beside the icon at font scale %d',
    (fontScale) => {
      const isOverflowing = (row: Row) => row.iconLineWidth > row.cardWidth;

      expect(listWindowWidthsWhere(fontScale, isOverflowing)).toEqual([]);
    },
  );

  test.each([...STANDARD_FONT_SCALES, ...ACCESSIBILITY_FONT_SCALES])(
    'the code stays legible at font scale %d',
    (fontScale) => {
      const isTooSmall = (row: Row) => row.codeFontSize < MIN_CODE_FONT_SIZE;

      expect(listWindowWidthsWhere(fontScale, isTooSmall)).toEqual([]);
    },
  );
});

test('an iPhone shows the code at 30 points', () => {
  expect(measureRow(393, 1).codeFontSize).toBe(30);
});

test.each([
  { fontScale: 1.353, isStacked: false },
  { fontScale: 1.786, isStacked: true },
])('isStacked is $isStacked at font scale $fontScale', ({ fontScale, isStacked }) => {
  expect(measureRow(393, fontScale).isStacked).toBe(isStacked);
});

test.each([
  { windowWidth: 1055, columnCount: 1 },
  { windowWidth: 1056, columnCount: 2 },
  { windowWidth: 1436, columnCount: 3 },
])('a window of $windowWidth points has $columnCount column(s)', ({ windowWidth, columnCount }) => {
  expect(measureRow(windowWidth, 1).columnCount).toBe(columnCount);
});
