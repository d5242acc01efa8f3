import { sizes, spacing } from '../../constants/theme';
import type { HeaderType } from '../../hooks/useHeaderType';

/** The widths that a narrow header's Back button and its actions take, with their margins. */
const BACK_BUTTON_WIDTH = 56;
const HEADER_ACTIONS_WIDTH = 104;

/** The lines of text that fit within the header's height. */
const LINE_COUNT = 2;
/** Includes the space that wrapping leaves at the end of a line. */
const AVERAGE_CHARACTER_WIDTH = 7.5;
/** The width of one button, or of the icon that a toast without buttons has, with its padding. */
const ACCESSORY_WIDTH = 60;

interface ToastBoundsOptions {
  message: string;
  buttonCount: number;
  headerType: HeaderType;
  windowWidth: number;
  fontScale: number;
}

/**
 * Positions a toast where the header's row has no control: over the title in the narrow layout, and
 * over the sidebar's logo in the wide one. A long `message` extends it to the right. A search field
 * fills the narrow header, so there the toast goes below it.
 */
export function getToastBounds({
  message,
  buttonCount,
  headerType,
  windowWidth,
  fontScale,
}: ToastBoundsOptions): { left: number; width: number; top?: number } {
  const textWidth = (message.length * AVERAGE_CHARACTER_WIDTH) / LINE_COUNT;
  const contentWidth = fontScale * (textWidth + Math.max(1, buttonCount) * ACCESSORY_WIDTH);
  const sidebarSlotWidth = sizes.sidebarWidth - 2 * spacing.sm;
  const preferredWidth = Math.min(Math.max(sidebarSlotWidth, contentWidth), sizes.sheetWidth);

  const centeredWidth = Math.min(preferredWidth, windowWidth - 2 * spacing.sm);
  const centeredBounds = { left: (windowWidth - centeredWidth) / 2, width: centeredWidth };

  if (headerType === 'none') return centeredBounds;
  if (windowWidth >= sizes.wideBreakpoint) return { left: spacing.sm, width: preferredWidth };
  if (headerType === 'withSearchField') return { ...centeredBounds, top: sizes.headerHeight };

  const titleSlotLeft = headerType === 'withBackButton' ? BACK_BUTTON_WIDTH : spacing.sm;
  const titleSlotWidth = windowWidth - titleSlotLeft - HEADER_ACTIONS_WIDTH;
  const minWidth = Math.min(titleSlotWidth, sizes.dialogWidth);
  const maxWidth = windowWidth - titleSlotLeft - spacing.sm;
  const width = Math.min(Math.max(minWidth, contentWidth), maxWidth);
  return { left: titleSlotLeft + Math.max(0, titleSlotWidth - width) / 2, width };
}
