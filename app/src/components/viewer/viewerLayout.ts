import type { DocumentDetail } from '@drawerful/contract';
import type { Size } from '../../utils/zoom';

export const SIDE_PANEL_BREAKPOINT = 720;
export const SIDE_PANEL_WIDTH = 312;
export const PAGER_TOOLBAR_HEIGHT = 48;

const MIN_PAGER_HEIGHT = 280;
const PROTECTED_PAGER_HEIGHT = 420;
const FILED_HEIGHT_RATIO = 0.76;
/** Leaves the filing form and its File button on screen. */
const BASKET_HEIGHT_RATIO = 0.46;

/** Returns the height of a pager that has the details below it, within `bodySize`. */
export function getStackedPagerHeight(document: DocumentDetail, bodySize: Size): number {
  if (document.needsPassword) return PROTECTED_PAGER_HEIGHT;
  const [firstPage] = document.pages;
  if (!firstPage) return MIN_PAGER_HEIGHT;

  const fullWidthHeight =
    (bodySize.width * firstPage.height) / firstPage.width + PAGER_TOOLBAR_HEIGHT;
  const heightRatio = document.folderId === null ? BASKET_HEIGHT_RATIO : FILED_HEIGHT_RATIO;
  return Math.round(
    Math.max(MIN_PAGER_HEIGHT, Math.min(fullWidthHeight, bodySize.height * heightRatio)),
  );
}
