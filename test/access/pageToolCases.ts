import type { pageToolEndpoints } from '@drawerful/contract';
import { uploadDocument } from '../helpers/cabinet';
import { type LeakCase, targetItem } from './leakCaseBuilders';

export const PAGE_TOOL_CASES: Record<keyof typeof pageToolEndpoints, LeakCase[]> = {
  getPageLayout: [targetItem('document')],
  getLayoutThumbnail: [
    { target: 'document', buildInput: (_, id) => ({ params: { id, index: 0 } }) },
  ],
  // The first `uploadPage` case has given the visible document its second page.
  updatePageLayout: [
    targetItem('document', () => ({
      expectedIndexes: [0, 1],
      pages: [{ index: 0, rotation: 0 }],
      splitParts: [{ name: 'Part', pages: [{ index: 1, rotation: 0 }] }],
    })),
  ],
  mergeDocuments: [
    {
      // The folders differ, which only the response for a visible id may disclose.
      target: 'document',
      buildInput: ({ basketEntryId }, id) => ({ body: { documentIds: [basketEntryId, id] } }),
      visibleStatus: 409,
    },
    {
      async buildInput({ viewer, files }) {
        const target = await uploadDocument(viewer, { name: 'Target', files: [files.unused] });
        const source = await uploadDocument(viewer, { name: 'Source', files: [files.hidden] });
        return { body: { documentIds: [target.id, source.id] } };
      },
    },
  ],
};
