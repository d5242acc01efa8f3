import type { ReactElement } from 'react';
import { Icon } from '../common';
import { LockIcon } from '../locks/LockIcon';
import type { ItemViewProps } from './itemProps';

export function AccessIcons({
  document,
  lockedContainer,
}: Pick<ItemViewProps, 'document' | 'lockedContainer'>): ReactElement {
  return (
    <>
      {document.sensitive && <Icon name="shield-lock" size={18} label="Sensitive" />}
      <LockIcon hasOwnLock={document.lockedTo !== null} lockedContainer={lockedContainer} />
    </>
  );
}
