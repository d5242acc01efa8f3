import { parseServerUrl } from './serverAddress';

export const APP_LINK_PREFIX = 'drawerful://';
const LINK_PATTERN = /^(?:drawerful:\/\/|(https?:\/\/[^/]+)\/)([^?#]*)(?:\?([^#]*))?/i;

export interface AppLink {
  serverUrl: string;
  /** Starts with a slash and includes the base path. */
  pathname: string;
  query: URLSearchParams;
}

/** Returns the `drawerful://` equivalent of a browser URL. Its `server` parameter is the origin. */
export function buildPhoneAppUrl(url: {
  origin: string;
  pathname: string;
  search: string;
}): string {
  const query = new URLSearchParams(url.search);
  query.set('server', url.origin);
  return `${APP_LINK_PREFIX}${url.pathname.slice(1)}?${query}`;
}

/** Returns null for a malformed `url`. A link that names no server is for `currentServerUrl`. */
export function parseAppLink(url: string, currentServerUrl: string): AppLink | null {
  const match = LINK_PATTERN.exec(url);
  if (!match) return null;
  const [, origin, path, search] = match;
  const query = new URLSearchParams(search);
  const serverUrl = parseServerUrl(origin ?? query.get('server') ?? currentServerUrl);
  return serverUrl === null ? null : { serverUrl, pathname: `/${path}`, query };
}
