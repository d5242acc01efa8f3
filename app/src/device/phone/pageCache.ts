import { Image } from 'expo-image';
import { deleteDownloads } from './transfers';

export async function clearPageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), deleteDownloads()]);
}
