import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../stores';

const KEYCHAIN_SERVICE = 'com.drawerful.app.session';
const SIGNED_OUT_KEYCHAIN_SERVICE = 'com.drawerful.app.signedOutSession';
/** An iOS App Group is also a keychain access group, with no team prefix. Android ignores it. */
const KEYCHAIN_ACCESS_GROUP = 'group.com.drawerful.app';

/** The item's account is the server's origin, which the iOS share extension also reads. */
function createKeychainStore(service: string): TokenStore {
  const itemOptions = { service, accessGroup: KEYCHAIN_ACCESS_GROUP };

  return {
    async readToken(serverUrl) {
      const credentials = await getGenericPassword(itemOptions);
      return credentials && credentials.username === serverUrl ? credentials.password : null;
    },

    async writeToken(token, serverUrl) {
      const result = await setGenericPassword(serverUrl, token, {
        ...itemOptions,
        // Readable by uploads while the phone is locked, and never restored to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`setGenericPassword failed for service "${service}".`);
    },

    async clearToken() {
      await resetGenericPassword(itemOptions);
    },
  };
}

/**
 * The iOS keychain survives an uninstall, and AsyncStorage does not. A signed-in installation
 * always has its member in AsyncStorage, so an empty one means that the token is not its own.
 */
async function deletePreviousInstallationToken(store: TokenStore): Promise<void> {
  const settingKeys = await AsyncStorage.getAllKeys();
  if (settingKeys.length === 0) await store.clearToken();
}

/** Call once, at launch. */
export function createTokenStore(): TokenStore {
  const store = createKeychainStore(KEYCHAIN_SERVICE);
  const cleanup = deletePreviousInstallationToken(store).catch(console.warn);

  return {
    async readToken(serverUrl) {
      await cleanup;
      return store.readToken(serverUrl);
    },

    async writeToken(token, serverUrl) {
      await cleanup;
      await store.writeToken(token, serverUrl);
    },

    clearToken: store.clearToken,
  };
}

export const signedOutTokenStore = createKeychainStore(SIGNED_OUT_KEYCHAIN_SERVICE);
