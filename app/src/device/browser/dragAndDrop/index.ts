import type { DragAndDropComponents } from '../../dragAndDrop';
import { DragSource } from './DragSource';
import { DropTarget } from './DropTarget';
import { ReorderableItem } from './ReorderableItem';
import { WindowDropTarget } from './WindowDropTarget';

export const dragAndDropComponents: DragAndDropComponents = {
  DragSource,
  DropTarget,
  ReorderableItem,
  WindowDropTarget,
};
