import { useState, type ReactElement } from 'react';
import { useScanStack } from '../../context/ScanStackContext';
import { useDrafts } from '../../hooks/useDrafts';
import { findFileIndex } from '../../services/scan/draftEdits';
import { showStorageError } from '../../utils/storageError';
import { Sheet } from '../common';
import { PageActions } from './PageActions';
import { PagePreview } from './PagePreview';

type ClosingAction = 'dismiss' | 'retake' | 'split' | 'remove';

interface PageEditorSheetProps {
  fileKey: string;
  canScan: boolean;
  onSelect(fileKey: string): void;
  onRetake(draftId: string, fileKey: string): void;
  /** Called once the sheet is dismissed. The parent then unmounts it. */
  onClosed(): void;
}

export function PageEditorSheet({
  fileKey,
  canScan,
  onSelect,
  onRetake,
  onClosed,
}: PageEditorSheetProps): ReactElement | null {
  const stack = useScanStack();
  const drafts = useDrafts();
  const [closingAction, setClosingAction] = useState<ClosingAction | null>(null);
  const draft = drafts.find((candidate) => findFileIndex(candidate, fileKey) !== -1);
  if (!draft) return null;

  const { id: draftId, files } = draft;
  const index = findFileIndex(draft, fileKey);

  // iOS cannot present the scanner until the sheet is dismissed.
  function runClosingAction(): void {
    onClosed();
    if (closingAction === 'retake') onRetake(draftId, fileKey);
    if (closingAction === 'split') stack.splitDraft(draftId, fileKey).catch(showStorageError);
    if (closingAction === 'remove') stack.removeFile(draftId, fileKey).catch(showStorageError);
  }

  return (
    <Sheet
      visible={closingAction === null}
      title={`Document ${drafts.indexOf(draft) + 1}`}
      footer={
        <PageActions
          key={fileKey}
          isPdf={files[index]?.mediaType === 'application/pdf'}
          isFirst={index === 0}
          isLast={index === files.length - 1}
          canScan={canScan}
          onRetake={() => setClosingAction('retake')}
          onRotate={() => stack.rotateFile(draftId, fileKey).catch(showStorageError)}
          onMove={(offset) => stack.moveFile(draftId, fileKey, offset).catch(showStorageError)}
          onSplit={() => setClosingAction('split')}
          onRemove={() => setClosingAction('remove')}
        />
      }
      onClose={() => setClosingAction('dismiss')}
      onClosed={runClosingAction}
    >
      <PagePreview files={files} index={index} onSelect={onSelect} />
    </Sheet>
  );
}
