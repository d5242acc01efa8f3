import type { DocumentTypeFilter } from '@drawerful/contract';

export const NO_PAPERS_MESSAGE = 'No papers yet — tap Scan.';

interface TypeFilterText {
  label: string;
  emptyTitle: string;
  emptyHint: string;
}

export const TYPE_FILTER_TEXTS: Record<DocumentTypeFilter, TypeFilterText> = {
  all: {
    label: 'All',
    emptyTitle: NO_PAPERS_MESSAGE,
    emptyHint: 'What you scan or upload from here is filed in this folder.',
  },
  scans: {
    label: 'Scans',
    emptyTitle: 'No scans here',
    emptyHint: 'Papers scanned with the camera show up here.',
  },
  pdfs: {
    label: 'PDFs',
    emptyTitle: 'No PDFs here',
    emptyHint: 'Papers added as PDF files show up here.',
  },
  photos: {
    label: 'Photos',
    emptyTitle: 'No photos here',
    emptyHint: 'Papers added as pictures show up here.',
  },
  bills: {
    label: 'Bills',
    emptyTitle: 'No bills here',
    emptyHint: 'Papers with a due date show up here.',
  },
  unpaid: {
    label: 'Unpaid bills',
    emptyTitle: 'No unpaid bills here',
    emptyHint: 'A bill shows up here until it is marked done.',
  },
  expiring: {
    label: 'Expiring',
    emptyTitle: 'Nothing expiring here',
    emptyHint: 'Papers with an expiry date show up here.',
  },
};
