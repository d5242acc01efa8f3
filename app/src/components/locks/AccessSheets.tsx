import type { ReactElement } from 'react';
import type { LockableItem } from './lockableItem';
import { LockEditor } from './LockEditor';
import { VisibilitySheet } from './VisibilitySheet';

export type AccessSheetName = 'lock' | 'visibility';

interface AccessSheetsProps {
  item: LockableItem;
  openSheet: AccessSheetName | null;
  onClose(): void;
}

export function AccessSheets({ item, openSheet, onClose }: AccessSheetsProps): ReactElement {
  return (
    <>
      <LockEditor item={item} isVisible={openSheet === 'lock'} onClose={onClose} />
      <VisibilitySheet item={item} isVisible={openSheet === 'visibility'} onClose={onClose} />
    </>
  );
}
