import type { DocumentSummary } from '@drawerful/contract';
import type { ReactNode } from 'react';
import type { TouchableProps } from '../common/Touchable';

/** The props that `DocumentItem` passes to a card, a table row or a grid tile. */
export interface ItemViewProps {
  document: DocumentSummary;
  lockedContainer: 'folder' | 'drawer' | undefined;
  isOpen: boolean;
  isChecked: boolean;
  checkbox: ReactNode;
  /** For the button that opens the document. */
  buttonProps: Pick<TouchableProps, 'ref' | 'onFocus' | 'onLongPress'>;
  onPress(): void;
}
