import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

/** react-native-fs removes the scheme from a URI but leaves its percent-encoding. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Deletes the file or directory at `path`, if there is one. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}
