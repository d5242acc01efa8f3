import { useState, type CSSProperties, type DragEvent, type ReactElement } from 'react';
import { useTheme } from '../../../context/ThemeContext';
import type { DropTargetProps } from '../../dragAndDrop';
import { getDraggedDocuments, hasFiles } from './dragData';
import { readTree } from './readTree';

export function DropTarget({
  onDropFiles,
  onDropDocuments,
  children,
}: DropTargetProps): ReactElement {
  const { colors, radii } = useTheme();
  const [isActive, setIsActive] = useState(false);
  const activeStyle = { outline: `2px solid ${colors.primary}`, borderRadius: radii.lg };

  function handleDragOver(event: DragEvent): void {
    if (!hasFiles(event.dataTransfer) && !getDraggedDocuments(event.dataTransfer)) return;
    event.preventDefault();
    setIsActive(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsActive(false);
    const documents = getDraggedDocuments(event.dataTransfer);
    if (documents) onDropDocuments(documents);
    else if (hasFiles(event.dataTransfer)) onDropFiles(readTree(event.dataTransfer));
  }

  return (
    <div
      onDragEnter={handleDragOver}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsActive(false)}
      onDrop={handleDrop}
      style={isActive ? { ...containerStyle, ...activeStyle } : containerStyle}
    >
      {children}
    </div>
  );
}

const containerStyle: CSSProperties = { display: 'flex', flexDirection: 'column', flexGrow: 1 };
