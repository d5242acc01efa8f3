import type { DeviceComponents } from '@drawerful/app/src/device/components';
import { inertDragAndDropComponents } from '@drawerful/app/src/device/dragAndDrop';
import { ScreenContainer } from '@drawerful/app/src/device/phone/ScreenContainer';
import { Fragment } from 'react';
import { Image, ScrollView, TextInput, View } from 'react-native';

/** Core components in place of those with native code. A test fires their load and error events. */
export const fakeComponents: DeviceComponents = {
  ...inertDragAndDropComponents,
  Root: Fragment,
  UnloadGuard: () => null,
  ScreenContainer,
  ColumnList: null,
  IconGlyph: () => null,
  KeyboardAwareScrollView: ScrollView,
  KeyboardAvoidingView: View,
  ThumbnailImage: ({ source, onError }) => (
    <Image testID="thumbnail" source={source} onError={onError} />
  ),
  ZoomablePage: ({ source, label, onLoad, onError }) => (
    <Image aria-label={label} source={source} onLoad={onLoad} onError={onError} />
  ),
  ProtectedPdfView: null,
  DateInput: ({ label, value, onChange }) => (
    <TextInput
      aria-label={label}
      value={value ?? ''}
      onChangeText={(text) => onChange(text || null)}
    />
  ),
};
