import type {
  LayoutPage,
  PageLayout,
  PagePlacement,
  UpdatePageLayoutBody,
} from '@drawerful/contract';
import { NEXT_ROTATION } from '../../services/scan/draftEdits';

/** The unsaved state of the Edit pages screen. */
export interface PageDraft {
  /** One list of pages per resulting document. None is empty. */
  parts: LayoutPage[][];
  removedPages: LayoutPage[];
}

/** The `index` of each selected page. */
export type PageSelection = ReadonlySet<number>;

function omitEmptyParts(parts: LayoutPage[][]): LayoutPage[][] {
  return parts.filter((part) => part.length > 0);
}

export function createPageDraft({ pages, removedPages }: PageLayout): PageDraft {
  return { parts: [pages], removedPages };
}

export function rotatePages(draft: PageDraft, selection: PageSelection): PageDraft {
  const parts = draft.parts.map((part) =>
    part.map((page) =>
      selection.has(page.index) ? { ...page, rotation: NEXT_ROTATION[page.rotation] } : page,
    ),
  );
  return { ...draft, parts };
}

/** Moves each selected page one step. A part's first page joins the end of the previous part. */
function shiftTowardStart(parts: LayoutPage[][], selection: PageSelection): LayoutPage[][] {
  const shiftedParts: LayoutPage[][] = [];
  for (const part of parts) {
    const previousPart = shiftedParts[shiftedParts.length - 1];
    const shiftedPart: LayoutPage[] = [];
    for (const page of part) {
      const previousPage = shiftedPart[shiftedPart.length - 1];
      if (!selection.has(page.index)) shiftedPart.push(page);
      else if (!previousPage) (previousPart ?? shiftedPart).push(page);
      else if (selection.has(previousPage.index)) shiftedPart.push(page);
      else shiftedPart.splice(-1, 0, page);
    }
    shiftedParts.push(shiftedPart);
  }
  return omitEmptyParts(shiftedParts);
}

function reverseParts(parts: LayoutPage[][]): LayoutPage[][] {
  return parts.map((part) => [...part].reverse()).reverse();
}

export function movePagesEarlier(draft: PageDraft, selection: PageSelection): PageDraft {
  return { ...draft, parts: shiftTowardStart(draft.parts, selection) };
}

export function movePagesLater(draft: PageDraft, selection: PageSelection): PageDraft {
  return { ...draft, parts: reverseParts(shiftTowardStart(reverseParts(draft.parts), selection)) };
}

/**
 * Moves the page at `sourcePosition`, with all of `selection` if it is selected, just past the page
 * at `targetPosition` and into that page's part. Positions are 0-based and continue across parts.
 */
export function movePagesToPosition(
  draft: PageDraft,
  selection: PageSelection,
  sourcePosition: number,
  targetPosition: number,
): PageDraft {
  const pages = draft.parts.flat();
  const sourcePage = pages[sourcePosition];
  const targetPage = pages[targetPosition];
  if (!sourcePage || !targetPage) return draft;
  const movedPages = selection.has(sourcePage.index)
    ? pages.filter((page) => selection.has(page.index))
    : [sourcePage];
  if (movedPages.includes(targetPage)) return draft;

  const replacement =
    sourcePosition < targetPosition ? [targetPage, ...movedPages] : [...movedPages, targetPage];
  const parts = draft.parts.map((part) =>
    part
      .filter((page) => !movedPages.includes(page))
      .flatMap((page) => (page === targetPage ? replacement : page)),
  );
  return { ...draft, parts: omitEmptyParts(parts) };
}

/** Starts a new part at each selected page. */
export function splitAtPages(draft: PageDraft, selection: PageSelection): PageDraft {
  const parts = draft.parts.flatMap((part) => {
    const startPositions = part.flatMap((page, position) =>
      position === 0 || selection.has(page.index) ? position : [],
    );
    return startPositions.map((start, partIndex) =>
      part.slice(start, startPositions[partIndex + 1]),
    );
  });
  return { ...draft, parts };
}

export function joinWithPreviousPart(draft: PageDraft, partIndex: number): PageDraft {
  const parts = [...draft.parts];
  parts.splice(partIndex - 1, 2, parts.slice(partIndex - 1, partIndex + 1).flat());
  return { ...draft, parts };
}

export function removePages(draft: PageDraft, selection: PageSelection): PageDraft {
  const parts = draft.parts.map((part) => part.filter((page) => !selection.has(page.index)));
  const selectedPages = draft.parts.flat().filter((page) => selection.has(page.index));
  return { parts: omitEmptyParts(parts), removedPages: [...draft.removedPages, ...selectedPages] };
}

/** Inserts `restoredPage` after the nearest page that preceded it at upload, or else first. */
export function restorePage(draft: PageDraft, restoredPage: LayoutPage): PageDraft {
  const indexes = draft.parts.flat().map((page) => page.index);
  const predecessorIndex = Math.max(-1, ...indexes.filter((index) => index < restoredPage.index));
  const parts = draft.parts.map((part, partIndex) =>
    predecessorIndex === -1 && partIndex === 0
      ? [restoredPage, ...part]
      : part.flatMap((page) => (page.index === predecessorIndex ? [page, restoredPage] : page)),
  );
  const removedPages = draft.removedPages.filter((page) => page.index !== restoredPage.index);
  return { parts, removedPages };
}

function listPlacements(pages: LayoutPage[]): PagePlacement[] {
  return pages.map(({ index, rotation }) => ({ index, rotation }));
}

export function hasPageChanges(layout: PageLayout, draft: PageDraft): boolean {
  return JSON.stringify(draft.parts) !== JSON.stringify([layout.pages]);
}

/** `names` has one entry per part. Without it, the document keeps its name. */
export function buildLayoutBody(
  layout: PageLayout,
  draft: PageDraft,
  names: string[] = [],
): UpdatePageLayoutBody {
  const [keptPages = [], ...otherParts] = draft.parts;
  const [name, ...otherNames] = names;
  return {
    expectedIndexes: layout.pages.map((page) => page.index),
    name: name === layout.name ? undefined : name,
    pages: listPlacements(keptPages),
    splitParts: otherParts.map((part, partIndex) => ({
      name: otherNames[partIndex] ?? layout.name,
      pages: listPlacements(part),
    })),
  };
}
