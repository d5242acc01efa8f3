import { showInfoToast } from '../src/utils/toast';

/** Installs the service worker. An update applies when the user accepts it or closes every tab. */
export async function registerServiceWorker(basePath: string): Promise<void> {
  // The API is absent on an insecure origin and in some private windows.
  if (!('serviceWorker' in navigator)) return;
  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox(`${basePath}serviceWorker.js`, { scope: '/' });
  const registration = workbox.register();

  async function applyUpdate(): Promise<void> {
    // Another tab may have activated the update, and then no `controlling` event follows.
    if (!(await registration)?.waiting) return location.reload();
    workbox.addEventListener('controlling', () => location.reload());
    workbox.messageSkipWaiting();
  }

  workbox.addEventListener('waiting', () =>
    showInfoToast('A new version of Drawerful is ready', {
      label: 'Update',
      onPress: () => void applyUpdate(),
    }),
  );
  await registration;
}
