import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseSync } from 'expo-sqlite';
import type { Device } from '..';
import { APP_LINK_PREFIX } from '../../services/appLinks';
import { createInProcessCoordinator } from '../coordinator';
import { inertDragAndDropComponents } from '../dragAndDrop';
import { DateInput } from './DateInput';
import { fileStorage } from './fileStorage';
import { IconGlyph } from './IconGlyph';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboardViews';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { clearPageCache } from './pageCache';
import { picker } from './picker';
import { ProtectedPdfView } from './ProtectedPdfView';
import { Root } from './Root';
import { scanner } from './scanner';
import { ScreenContainer } from './ScreenContainer';
import { share } from './share';
import { sharedInbox } from './sharedInbox';
import { createSqliteRecordStore } from './sqliteRecordStore';
import { ThumbnailImage } from './ThumbnailImage';
import { createTokenStore, signedOutTokenStore } from './tokenStore';
import { deleteDownloads } from './transfers';
import { ZoomablePage } from './ZoomablePage';

/** Call once per launch: it deletes the PDFs that the previous launch downloaded. */
export function createPhoneDevice({ defaultServerUrl }: Pick<Device, 'defaultServerUrl'>): Device {
  deleteDownloads().catch(console.warn);
  const coordinator = createInProcessCoordinator();

  return {
    defaultServerUrl,
    serverPolicy: { allowsHttp: __DEV__ },
    openInPhoneApp: null,
    createId: randomUUID,
    components: {
      ...inertDragAndDropComponents,
      Root,
      ScreenContainer,
      ColumnList: null,
      IconGlyph,
      KeyboardAwareScrollView,
      KeyboardAvoidingView,
      ThumbnailImage,
      ZoomablePage,
      ProtectedPdfView,
      DateInput,
      UnloadGuard: () => null,
    },
    coordinator,
    files: fileStorage,
    keyboard: null,
    links: { prefixes: [APP_LINK_PREFIX], basePath: '/app/' },
    network: createNetwork(),
    notifications: createNotifications(coordinator),
    picker,
    recordStore: createSqliteRecordStore(openDatabaseSync('drawerful.db')),
    reloadApp: null,
    clearPageCache,
    hasNativeAnimationDriver: true,
    scanner,
    settingsStore: AsyncStorage,
    share,
    sharedInbox,
    signedOutTokenStore,
    tokenStore: createTokenStore(),
  };
}
