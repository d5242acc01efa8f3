import type { DocumentDetail } from '@drawerful/contract';
import type { Size } from '../../utils/zoom';

export const PAGER_TOOLBAR_HEIGHT = 48;

/**
 * - `stacked`: the details are below the pages, and the toolbar is at the bottom.
 * - `sidePanel`: the details are beside the pages, and the toolbar is at the bottom.
 * - `sideToolbar`: the pages take the full height, and the details open in a sheet.
 * - `sidePanelAndToolbar`: the details and the toolbar are both beside the pages.
 */
export type ViewerLayout = 'stacked' | 'sidePanel' | 'sideToolbar' | 'sidePanelAndToolbar';

const COMPACT_SIDE_PANEL_WIDTH = 300;
const SIDE_PANEL_WIDTH = 360;
const MIN_SIDE_PANEL_LAYOUT_WIDTH = 720;
const MIN_SIDE_TOOLBAR_LAYOUT_WIDTH = 400;
/** From this width, a side panel no longer makes a portrait page smaller. */
const MIN_PANEL_AND_TOOLBAR_LAYOUT_WIDTH = 1080;
const PAGE_MARGIN = 12;
const MIN_PAGER_HEIGHT = 280;
const PROTECTED_PAGER_HEIGHT = 420;
const FILED_HEIGHT_RATIO = 0.76;
/** Leaves the filing form and its File button on screen. */
const BASKET_HEIGHT_RATIO = 0.46;

export function getViewerLayout(
  document: DocumentDetail,
  viewerWidth: number,
  isWide: boolean,
): ViewerLayout {
  if (isWide && viewerWidth >= MIN_PANEL_AND_TOOLBAR_LAYOUT_WIDTH) return 'sidePanelAndToolbar';
  // A basket entry's filing form must stay on screen with its pages.
  const isFiled = document.folderId !== null;
  if (isWide && isFiled && viewerWidth >= MIN_SIDE_TOOLBAR_LAYOUT_WIDTH) return 'sideToolbar';
  return viewerWidth >= MIN_SIDE_PANEL_LAYOUT_WIDTH ? 'sidePanel' : 'stacked';
}

export function hasSideToolbar(layout: ViewerLayout): boolean {
  return layout === 'sideToolbar' || layout === 'sidePanelAndToolbar';
}

export function getSidePanelWidth(layout: ViewerLayout): number {
  return layout === 'sidePanelAndToolbar' ? SIDE_PANEL_WIDTH : COMPACT_SIDE_PANEL_WIDTH;
}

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

/** Returns the area of the pager's viewport that a fitted page may fill. */
export function getPageBounds({ width, height }: Size): Size {
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}
