import type { DocumentSummary } from '@drawerful/contract';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import type { IncomingFile } from './files';

/** One file of a dropped, pasted or chosen tree. */
export interface TreeEntry {
  /** The names of the enclosing directories, outermost first. Empty for a loose file. */
  directoryNames: string[];
  name: string;
  /** Null if the file or directory `name` could not be read. */
  file: IncomingFile | null;
}

/** Receives a promise, because listing a large tree takes time. */
type FileDropHandler = (entries: Promise<TreeEntry[]>) => void;

export interface DragSourceProps extends PropsWithChildren {
  /** Called when a drag starts. */
  getDocuments(): DocumentSummary[];
}

export interface DropTargetProps extends PropsWithChildren {
  onDropFiles: FileDropHandler;
  onDropDocuments(documents: DocumentSummary[]): void;
}

export interface WindowDropTargetProps {
  /** Displayed while files are dragged over the window, outside any `DropTarget`. */
  hint: ReactNode;
  /** Also receives pasted files. */
  onDropFiles: FileDropHandler;
}

export interface ReorderableItemProps extends PropsWithChildren {
  /** The item's index in its list. A screen has at most one reorderable list. */
  index: number;
  /** Called when another item of the list is dropped on this one. */
  onDropItem(sourceIndex: number): void;
}

export interface DragAndDropComponents {
  DragSource: ComponentType<DragSourceProps>;
  DropTarget: ComponentType<DropTargetProps>;
  ReorderableItem: ComponentType<ReorderableItemProps>;
  WindowDropTarget: ComponentType<WindowDropTargetProps>;
}

/** For a platform without drag and drop. */
export const inertDragAndDropComponents: DragAndDropComponents = {
  DragSource: ({ children }) => children,
  DropTarget: ({ children }) => children,
  ReorderableItem: ({ children }) => children,
  WindowDropTarget: () => null,
};
