import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import type { ScrollViewProps, StyleProp, ViewProps, ViewStyle } from 'react-native';
import type { IconName } from '../constants/icons';
import type { Size } from '../utils/zoom';
import type { DragAndDropComponents } from './dragAndDrop';
import type { RemoteFile } from './share';

export interface IconGlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export interface RemoteImageSource {
  uri: string;
  headers: Record<string, string>;
}

export interface ThumbnailImageProps {
  source: RemoteImageSource;
  onError(): void;
}

export interface ZoomablePageProps {
  source: RemoteImageSource;
  /** A higher resolution of `source`, drawn over it once loaded. A load failure is ignored. */
  detailSource?: RemoteImageSource;
  label: string;
  /** The displayed size at scale 1. The component fills its parent and centers the image. */
  fittedSize: Size;
  scale: number;
  /** Shows the top of the page when `scale` changes, instead of keeping the visible center. */
  isTopAligned?: boolean;
  /** False for a page that is rendered off screen, ahead of a swipe. */
  isActive: boolean;
  onScaleChange(scale: number): void;
  onLoad(): void;
  onError(): void;
}

export type ProtectedPdfError = 'wrong_password' | 'load_failed';

export interface ProtectedPdfViewProps {
  file: RemoteFile;
  /** Nothing is downloaded or displayed while this is null. */
  password: string | null;
  onError(error: ProtectedPdfError): void;
}

export type DateDirection = 'past' | 'future';

export interface DateInputProps {
  label: string;
  /** Selects the year of a date that is typed without one. Defaults to "future". */
  direction?: DateDirection;
  /**
   * YYYY-MM-DD, or null when blank. Invalid or ambiguous typed text is reported verbatim, so that
   * the form's validation rejects it.
   */
  value: string | null;
  onChange(value: string | null): void;
}

export interface ColumnListProps {
  items: readonly { id: string }[];
  renderRow(index: number): ReactNode;
  rowGap: number;
  header: ReactNode;
  footer: ReactNode;
  contentContainerStyle: StyleProp<ViewStyle>;
  /** Called when the last row is near the viewport. */
  onEndReached(): void;
}

export interface DeviceComponents extends DragAndDropComponents {
  /** Wraps the app in the platform's providers and overlays. Rendered inside the theme provider. */
  Root: ComponentType<PropsWithChildren>;
  /** Wraps each screen, so that the platform can manage focus on navigation. */
  ScreenContainer: ComponentType<PropsWithChildren<{ isFocused: boolean }>>;
  IconGlyph: ComponentType<IconGlyphProps>;
  KeyboardAwareScrollView: ComponentType<ScrollViewProps>;
  KeyboardAvoidingView: ComponentType<ViewProps>;
  /** A virtualized list of one column. Null on a platform where `FlatList` is fast enough. */
  ColumnList: ComponentType<ColumnListProps> | null;
  /** Fills its parent with a page image, and never writes that image to disk. */
  ThumbnailImage: ComponentType<ThumbnailImageProps>;
  ZoomablePage: ComponentType<ZoomablePageProps>;
  /** Null on a platform that leaves password-protected PDFs to another program. */
  ProtectedPdfView: ComponentType<ProtectedPdfViewProps> | null;
  DateInput: ComponentType<DateInputProps>;
  /** While mounted, asks for confirmation before the page closes or reloads. */
  UnloadGuard: ComponentType;
}
