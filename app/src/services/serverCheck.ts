import { createApiClient } from '../api/client';
import type { Device } from '../device';
import { formatServerUrl } from './serverAddress';

/** Returns a user-facing reason why `serverUrl` cannot be used, or null if it can. */
export async function findServerError(
  serverUrl: string,
  serverPolicy: Device['serverPolicy'],
): Promise<string | null> {
  if (!serverUrl.startsWith('https://') && !serverPolicy?.allowsHttp) {
    return 'The address must start with https:// to keep your papers private.';
  }
  const body = await createApiClient(serverUrl)
    .request('getHealth')
    .catch(() => null);
  if (body?.status === 'ok') return null;
  return `Can't reach Drawerful at ${formatServerUrl(serverUrl)}. Check the address and your connection.`;
}
