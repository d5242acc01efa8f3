import type { DeviceComponents } from './components';
import type { Coordinator } from './coordinator';
import type { FileStorage } from './files';
import type { HardwareKeyboard } from './keyboard';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { FilePicker, Scanner } from './scanner';
import type { Share } from './share';
import type { SharedInbox } from './sharedInbox';
import type { RecordStore, SettingsStore, TokenStore } from './stores';

/** Everything that differs by platform. An entry point builds one and passes it to `App`. */
export interface Device {
  /** The API's origin, without a trailing slash. */
  defaultServerUrl: string;
  /** The rules for another server address; null where the app is bound to its own origin. */
  serverPolicy: { allowsHttp: boolean } | null;
  /** Hands the current URL to the phone app; null except in a phone's browser. */
  openInPhoneApp: (() => void) | null;
  /** Returns a random UUID. */
  createId(): string;
  /** The origins or schemes of incoming links, and the path under which the screens' URLs lie. */
  links: { prefixes: string[]; basePath: string };
  /** Loads the app's code again; null where the code is bundled with the app. */
  reloadApp: (() => void) | null;
  /** Deletes cached page images and downloaded PDFs; null where the app stores neither. */
  clearPageCache: (() => Promise<void>) | null;
  /** The value for `Animated`'s `useNativeDriver` option. */
  hasNativeAnimationDriver: boolean;
  components: DeviceComponents;
  coordinator: Coordinator;
  files: FileStorage;
  /** Null where the platform reports no key presses outside text fields. */
  keyboard: HardwareKeyboard | null;
  network: Network;
  /** Null where reminders arrive by mail only. */
  notifications: Notifications | null;
  picker: FilePicker;
  recordStore: RecordStore;
  scanner: Scanner;
  settingsStore: SettingsStore;
  share: Share;
  sharedInbox: SharedInbox;
  /** Holds a signed-out session's token until the server has revoked it. */
  signedOutTokenStore: TokenStore;
  tokenStore: TokenStore;
}
