import type { CSSProperties, ReactElement } from 'react';
import type { DragSourceProps } from '../../dragAndDrop';
import { endDocumentDrag, startDocumentDrag } from './dragData';

export function DragSource({ getDocuments, children }: DragSourceProps): ReactElement {
  return (
    <div
      draggable
      onDragStart={(event) => startDocumentDrag(event.dataTransfer, getDocuments())}
      onDragEnd={endDocumentDrag}
      style={containerStyle}
    >
      {children}
    </div>
  );
}

const containerStyle: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flexGrow: 1,
  minWidth: 0,
};
