import type { Device } from '@drawerful/app/src/device';
import type { IncomingFile } from '@drawerful/app/src/device/files';
import { createMemoryDevice } from '../helpers/memoryDevice';
import { createFakePicker, createFakeScanner } from './capture';
import { fakeComponents } from './components';
import { createFakeDownloads } from './downloads';
import { createFakeNotifications } from './notifications';
import { createFakeSharedInbox } from './sharedInbox';
import { createFakeSettingsStore, createFakeTokenStore } from './stores';

/** Creates a phone without native code. Its scanner and pickers return `incomingFiles`. */
export function createFakeDevice(serverUrl: string, incomingFiles: IncomingFile[] = []) {
  return {
    ...createMemoryDevice(),
    ...createFakeDownloads(),
    defaultServerUrl: serverUrl,
    serverPolicy: { allowsHttp: true },
    openInPhoneApp: null,
    keyboard: null,
    links: { prefixes: ['drawerful://'], basePath: '/app/' },
    reloadApp: null,
    hasNativeAnimationDriver: true,
    components: fakeComponents,
    notifications: createFakeNotifications(),
    picker: createFakePicker(incomingFiles),
    scanner: createFakeScanner(incomingFiles),
    settingsStore: createFakeSettingsStore(),
    sharedInbox: createFakeSharedInbox(),
    signedOutTokenStore: createFakeTokenStore(),
    tokenStore: createFakeTokenStore(),
  } satisfies Device;
}
