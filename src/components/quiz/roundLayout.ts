import { clampValue } from '@/clampValue';
import { sizes, spacing } from '@/theme';

export const GRID_GAP = spacing.sm;
/** The header, the progress bar and the vertical padding. */
const FRAME_HEIGHT = 86;
const BUTTONS_HEIGHT = 72;
const PANEL_HEIGHT = 100;
/** The feedback needs about this much more for each name beyond the third. */
const PANEL_HEIGHT_PER_NAME = 12;
const MEDIUM_PANEL_MIN_HEIGHT = 150;
const LARGE_PANEL_MIN_HEIGHT = 380;
const CARD_LABEL_HEIGHT = 44;
const MIN_CARD_WIDTH = 110;
/** What a compact row needs beside its thumbnail: the longest part of a name, and padding. */
const ROW_TEXT_WIDTH = 112;
const MIN_THUMBNAIL_SIZE = 30;
const MAX_ROW_HEIGHT = 120;
/** With a flatter image the bird is smaller than in a row's thumbnail. */
const MAX_IMAGE_ASPECT_RATIO = 2.2;

/** 'narrow' is beside the answers on a phone in landscape. */
export type PanelSize = 'small' | 'medium' | 'large' | 'narrow';

type RoundLayoutInput = {
  /** Of the window, without the safe area insets. */
  width: number;
  height: number;
  fontScale: number;
  isWide: boolean;
  targetCount: number;
  choiceCount: number;
  showImages: boolean;
};

export type CardLayout = {
  /** The width left for the name, at the default font size. */
  labelWidth: number;
  height: number;
  /** Set when the image is above the name. */
  imageAspectRatio?: number;
  /** Set when a thumbnail is beside the name. */
  thumbnailSize?: number;
};

/** Derived from the window and not measured, so that the first frame is final and Check does not change it. */
export function calculateRoundLayout(input: RoundLayoutInput) {
  const { width, height, fontScale, targetCount, choiceCount } = input;
  // A single row of answers leaves a tablet enough height for the panel above it.
  const hasRoomAbove = choiceCount <= 4 && height >= 2 * LARGE_PANEL_MIN_HEIGHT;
  const sidePanelWidth = width > height && !hasRoomAbove ? Math.round(width * 0.34) : null;
  const minPanelHeight = (PANEL_HEIGHT + Math.max(0, targetCount - 3) * PANEL_HEIGHT_PER_NAME) * fontScale;
  const heightAboveButtons = height - FRAME_HEIGHT - BUTTONS_HEIGHT;
  const gridWidth = width - 2 * spacing.lg - (sidePanelWidth ? sidePanelWidth + spacing.md : 0);
  const gridHeight = sidePanelWidth ? height - FRAME_HEIGHT : heightAboveButtons - minPanelHeight;

  const columnCount = calculateColumnCount(gridWidth, input);
  const rowCount = Math.ceil(choiceCount / columnCount);
  const card = calculateCardLayout(
    divideGrid(gridWidth, columnCount),
    divideGrid(gridHeight, rowCount),
    input,
  );
  const panelHeight =
    heightAboveButtons - (sidePanelWidth ? 0 : rowCount * (card.height + GRID_GAP) - GRID_GAP);
  return {
    sidePanelWidth,
    panelSize: selectPanelSize(panelHeight / fontScale, sidePanelWidth !== null),
    columnCount,
    card,
  };
}

function divideGrid(length: number, cellCount: number): number {
  return Math.floor((length + GRID_GAP) / cellCount - GRID_GAP);
}

function calculateColumnCount(
  gridWidth: number,
  { isWide, choiceCount, fontScale }: RoundLayoutInput,
): number {
  if (choiceCount === 2) return isWide ? 2 : 1;
  const isTooNarrowForFour = choiceCount > 8 && gridWidth < 4 * (ROW_TEXT_WIDTH + MIN_THUMBNAIL_SIZE);
  // These counts fill three columns with fewer gaps than four.
  const wideColumnCount = [5, 6, 9].includes(choiceCount) || isTooNarrowForFour ? 3 : 4;
  const fittingColumnCount = Math.max(1, Math.floor(gridWidth / (MIN_CARD_WIDTH * fontScale)));
  return Math.min(isWide ? wideColumnCount : 2, fittingColumnCount);
}

function calculateCardLayout(
  width: number,
  maxHeight: number,
  { showImages, fontScale }: RoundLayoutInput,
): CardLayout {
  const labelHeight = CARD_LABEL_HEIGHT * fontScale;
  const imageHeight = Math.min(width, maxHeight - labelHeight);
  if (showImages && imageHeight >= width / MAX_IMAGE_ASPECT_RATIO) {
    return {
      labelWidth: width / fontScale,
      height: imageHeight + labelHeight,
      imageAspectRatio: width / imageHeight,
    };
  }
  const height = Math.max(sizes.touchTarget * fontScale, Math.min(MAX_ROW_HEIGHT, maxHeight));
  if (!showImages) return { labelWidth: width / fontScale, height };
  const thumbnailSize = clampValue(
    width - ROW_TEXT_WIDTH * fontScale,
    MIN_THUMBNAIL_SIZE,
    height - spacing.md,
  );
  return { labelWidth: (width - thumbnailSize) / fontScale, height, thumbnailSize };
}

function selectPanelSize(height: number, isSidePanel: boolean): PanelSize {
  if (height >= LARGE_PANEL_MIN_HEIGHT) return 'large';
  if (isSidePanel) return 'narrow';
  return height >= MEDIUM_PANEL_MIN_HEIGHT ? 'medium' : 'small';
}
