import { useState, type ReactElement } from 'react';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Draft } from '../../services/scan/draft';
import { findFileIndex } from '../../services/scan/draftEdits';
import { Sheet, Touchable } from '../common';
import { FilePreview } from '../uploads/FilePreview';
import { PagePreview } from './PagePreview';
import { PreviewUnavailable } from './PreviewUnavailable';

interface DraftThumbnailProps {
  draft: Draft;
  documentNumber: number;
  isLarge?: boolean;
}

/** A draft's first page. It opens a read-only preview of all its pages. */
export function DraftThumbnail({
  draft,
  documentNumber,
  isLarge,
}: DraftThumbnailProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  const [selectedFileKey, setSelectedFileKey] = useState<string | null>(null);
  const selectedIndex = Math.max(0, findFileIndex(draft, selectedFileKey));
  const [firstFile] = draft.files;

  return (
    <>
      <Touchable
        aria-label={`Preview document ${documentNumber}`}
        style={styles.button}
        onPress={() => setIsPreviewVisible(true)}
      >
        {firstFile && (
          <FilePreview
            file={firstFile}
            fallback={isLarge ? <PreviewUnavailable file={firstFile} /> : undefined}
            style={isLarge ? styles.largeThumbnail : styles.thumbnail}
          />
        )}
      </Touchable>
      <Sheet
        visible={isPreviewVisible}
        title={`Document ${documentNumber}`}
        onClose={() => setIsPreviewVisible(false)}
      >
        <PagePreview files={draft.files} index={selectedIndex} onSelect={setSelectedFileKey} />
      </Sheet>
    </>
  );
}

const createStyles = defineStyles(({ radii }) => ({
  button: { borderRadius: radii.md },
  thumbnail: { width: 56, height: 72 },
  largeThumbnail: { width: 216, height: 280 },
}));
