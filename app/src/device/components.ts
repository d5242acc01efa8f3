import type { DocumentDetail, Page } from '@drawerful/contract';
import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import type { IconName } from '../constants/icons';

export interface IconGlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export interface RemoteImageSource {
  uri: string;
  headers: Record<string, string>;
}

export interface ZoomablePageProps {
  source: RemoteImageSource;
  page: Page;
  documentName: DocumentDetail['name'];
}

export interface DateInputProps {
  label: string;
  /** YYYY-MM-DD, or null when blank. */
  value: string | null;
  onChange(value: string | null): void;
}

export interface DeviceComponents {
  /** Wraps the app in the platform's providers and overlays. Rendered inside the theme provider. */
  Root: ComponentType<PropsWithChildren>;
  IconGlyph: ComponentType<IconGlyphProps>;
  KeyboardAwareScrollView: ComponentType<ScrollViewProps>;
  KeyboardAvoidingView: ComponentType<ViewProps>;
  ZoomablePage: ComponentType<ZoomablePageProps>;
  DateInput: ComponentType<DateInputProps>;
}
