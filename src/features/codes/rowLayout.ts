import type { Theme } from '../../ui/theme';
import { CODE_WIDTH_RATIO } from '../CodeText';

// Lengths are in points.
export const COLUMN_GAP = 10;
const MIN_COLUMN_WIDTH = 380;
const MIN_REGULAR_CARD_WIDTH = 340;
const NEXT_CODE_FONT_SIZE = 13;
const NEXT_CODE_WIDTH = NEXT_CODE_FONT_SIZE * CODE_WIDTH_RATIO + 8;

export interface RowLayout {
  columnCount: number;
  isStacked: boolean;
  padding: number;
  iconSize: number;
  iconGap: number;
  ringSize: number;
  /** The width of the button that holds the ring and the chevron. */
  detailsWidth: number;
  codeFontSize: number;
  nextCodeFontSize: number;
}

const REGULAR_SIZES = { padding: 16, iconSize: 44, iconGap: 14, ringSize: 36, detailsWidth: 70 };
const COMPACT_SIZES = { padding: 12, iconSize: 36, iconGap: 10, ringSize: 32, detailsWidth: 64 };
const STACKED_SIZES = { padding: 16, iconSize: 52, iconGap: 8, ringSize: 52, detailsWidth: 100 };

/** Returns the sizes with which a whole code, and the next one, fit on one line of a card. */
export function getRowLayout({
  contentWidth,
  screenMargin,
  fontScale,
  isLargeText,
}: Pick<Theme, 'contentWidth' | 'screenMargin' | 'fontScale' | 'isLargeText'>): RowLayout {
  const listWidth = contentWidth - 2 * screenMargin;
  const columnCount = Math.max(1, Math.floor(listWidth / MIN_COLUMN_WIDTH));
  const cardWidth = (listWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const inlineSizes = cardWidth >= MIN_REGULAR_CARD_WIDTH ? REGULAR_SIZES : COMPACT_SIZES;
  const sizes = isLargeText ? STACKED_SIZES : inlineSizes;
  const reservedWidth = isLargeText
    ? 2 * sizes.padding
    : sizes.padding + sizes.iconSize + sizes.iconGap + NEXT_CODE_WIDTH + sizes.detailsWidth;

  return {
    ...sizes,
    columnCount,
    isStacked: isLargeText,
    codeFontSize: Math.floor(
      Math.min(30 * Math.min(fontScale, 1.9), (cardWidth - reservedWidth) / CODE_WIDTH_RATIO),
    ),
    nextCodeFontSize: isLargeText ? 23 : NEXT_CODE_FONT_SIZE,
  };
}
