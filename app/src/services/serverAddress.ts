import type { Device } from '../device';

const SERVER_URL_KEY = 'server.url';
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;

/** Returns the server that the user chose, or the build's default. */
export async function readServerUrl(
  device: Pick<Device, 'defaultServerUrl' | 'settingsStore'>,
): Promise<string> {
  const storedUrl = await device.settingsStore.getItem(SERVER_URL_KEY);
  return storedUrl ?? parseServerUrl(device.defaultServerUrl) ?? device.defaultServerUrl;
}

export function writeServerUrl(
  device: Pick<Device, 'settingsStore'>,
  serverUrl: string,
): Promise<void> {
  return device.settingsStore.setItem(SERVER_URL_KEY, serverUrl);
}

/**
 * Returns the origin of a typed `address` or pasted link, or null if it is malformed. The scheme
 * defaults to HTTPS. React Native's `URL` neither validates nor normalizes, hence the pattern.
 */
export function parseServerUrl(address: string): string | null {
  const match = ADDRESS_PATTERN.exec(address.trim().toLowerCase());
  if (!match) return null;
  const [, scheme = 'https', host, port = ''] = match;
  const defaultPort = scheme === 'https' ? ':443' : ':80';
  return `${scheme}://${host}${port === defaultPort ? '' : port}`;
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace('https://', '');
}
