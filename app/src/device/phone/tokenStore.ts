import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../stores';

const KEYCHAIN_SERVICE = 'com.drawerful.app.session';
/** An iOS App Group is also a keychain access group, with no team prefix. Android ignores it. */
const KEYCHAIN_ACCESS_GROUP = 'group.com.drawerful.app';
const ITEM_OPTIONS = { service: KEYCHAIN_SERVICE, accessGroup: KEYCHAIN_ACCESS_GROUP };

/**
 * The iOS keychain survives an uninstall, and AsyncStorage does not. A signed-in installation
 * always has its member in AsyncStorage, so an empty one means that the token is not its own.
 */
async function deletePreviousInstallationToken(): Promise<void> {
  const settingKeys = await AsyncStorage.getAllKeys();
  if (settingKeys.length === 0) await resetGenericPassword(ITEM_OPTIONS);
}

/**
 * Call once, at launch. The item's account is the server's origin, which the iOS share extension
 * also reads.
 */
export function createTokenStore(): TokenStore {
  const cleanup = deletePreviousInstallationToken().catch(console.warn);

  return {
    async readToken(serverUrl) {
      await cleanup;
      const credentials = await getGenericPassword(ITEM_OPTIONS);
      return credentials && credentials.username === serverUrl ? credentials.password : null;
    },

    async writeToken(token, serverUrl) {
      await cleanup;
      const result = await setGenericPassword(serverUrl, token, {
        ...ITEM_OPTIONS,
        // Readable by uploads while the phone is locked, and never restored to another device.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`setGenericPassword failed for service "${KEYCHAIN_SERVICE}".`);
    },

    async clearToken() {
      await resetGenericPassword(ITEM_OPTIONS);
    },
  };
}
