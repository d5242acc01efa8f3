import { useState, type DragEvent, type ReactElement } from 'react';
import { useTheme } from '../../../context/ThemeContext';
import type { ReorderableItemProps } from '../../dragAndDrop';
import { endItemDrag, getDraggedItemIndex, startItemDrag } from './dragData';

export function ReorderableItem({
  index,
  onDropItem,
  children,
}: ReorderableItemProps): ReactElement {
  const { colors, radii, spacing } = useTheme();
  // Non-null while another item is dragged over this one.
  const [sourceIndex, setSourceIndex] = useState<number | null>(null);

  function handleDragOver(event: DragEvent): void {
    const draggedIndex = getDraggedItemIndex(event.dataTransfer);
    if (draggedIndex === null || draggedIndex === index) return;
    event.preventDefault();
    setSourceIndex(draggedIndex);
  }

  function handleDrop(event: DragEvent): void {
    const draggedIndex = getDraggedItemIndex(event.dataTransfer);
    if (draggedIndex === null) return;
    event.preventDefault();
    setSourceIndex(null);
    onDropItem(draggedIndex);
  }

  /** Marks the side on which the dragged item will be inserted. */
  function getInsertionShadow(): string | undefined {
    if (sourceIndex === null) return undefined;
    const offsetX = sourceIndex < index ? spacing.xs : -spacing.xs;
    return `${offsetX}px 0 0 ${colors.primary}`;
  }

  return (
    <div
      draggable
      onDragStart={(event) => startItemDrag(event.dataTransfer, index)}
      onDragEnd={endItemDrag}
      onDragEnter={handleDragOver}
      onDragOver={handleDragOver}
      onDragLeave={() => setSourceIndex(null)}
      onDrop={handleDrop}
      style={{ display: 'flex', borderRadius: radii.lg, boxShadow: getInsertionShadow() }}
    >
      {children}
    </div>
  );
}
