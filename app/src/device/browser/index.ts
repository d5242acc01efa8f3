import { ScrollView, View } from 'react-native';
import type { Device } from '..';
import { createTabCoordinator } from './coordinator';
import { dragAndDropComponents } from './dragAndDrop';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { IconGlyph } from './IconGlyph';
import { keyboard } from './keyboard';
import { LazyColumnList } from './LazyColumnList';
import { LazyDateInput } from './LazyDateInput';
import { network } from './network';
import { openInPhoneApp } from './phoneAppHandOff';
import { removePrintFrame } from './printFile';
import { recordStore } from './recordStore';
import { Root } from './Root';
import { scanner } from './scanner';
import { ScreenContainer } from './ScreenContainer';
import { share } from './share';
import { sharedInbox } from './sharedInbox';
import { cookieTokenStore, settingsStore } from './stores';
import { clearThumbnailCache } from './thumbnailCache';
import { ThumbnailImage } from './ThumbnailImage';
import { UnloadGuard } from './UnloadGuard';
import { ZoomablePage } from './ZoomablePage';

export function createBrowserDevice({ basePath }: { basePath: string }): Device {
  return {
    defaultServerUrl: location.origin,
    serverPolicy: null,
    openInPhoneApp,
    createId: () => crypto.randomUUID(),
    links: { prefixes: [location.origin], basePath },
    reloadApp: () => location.reload(),
    // The server sends page images and PDFs with `Cache-Control: no-store`, so only the
    // thumbnails in memory and the last printed PDF are retained.
    async clearPageCache() {
      clearThumbnailCache();
      removePrintFrame();
    },
    hasNativeAnimationDriver: false,
    components: {
      ...dragAndDropComponents,
      Root,
      IconGlyph,
      // The browser itself scrolls a focused field clear of the keyboard.
      KeyboardAwareScrollView: ScrollView,
      KeyboardAvoidingView: View,
      ScreenContainer,
      ColumnList: LazyColumnList,
      ThumbnailImage,
      ZoomablePage,
      ProtectedPdfView: null,
      DateInput: LazyDateInput,
      UnloadGuard,
    },
    coordinator: createTabCoordinator(),
    files: fileStorage,
    keyboard,
    network,
    notifications: null,
    picker: filePicker,
    recordStore,
    scanner,
    settingsStore,
    share,
    sharedInbox,
    signedOutTokenStore: cookieTokenStore,
    tokenStore: cookieTokenStore,
  };
}
