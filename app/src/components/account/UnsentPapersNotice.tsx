import type { ReactElement } from 'react';
import { useDrafts } from '../../hooks/useDrafts';
import { usePendingUploads } from '../../hooks/usePendingUploads';
import { formatCount } from '../../utils/format';
import { Notice } from '../common';

/** Warns that ending the membership prevents this device's drafts and upload jobs from uploading. */
export function UnsentPapersNotice(): ReactElement | null {
  const unsentCount = usePendingUploads().length + useDrafts().length;
  if (unsentCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={`${formatCount(unsentCount, 'unsent paper')} on this device won't reach the cabinet if you go on.`}
    />
  );
}
