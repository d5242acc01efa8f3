import type { ManifestOptions } from 'vite-plugin-pwa';

export const manifest: Partial<ManifestOptions> = {
  id: '/app/',
  name: 'Drawerful',
  short_name: 'Drawerful',
  description: "Your business's filing cabinet, on phone and computer.",
  display: 'standalone',
  background_color: '#fafbfc',
  theme_color: '#5558f0',
  icons: [
    { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
    { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
    { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
  ],
  shortcuts: [{ name: 'Scan', url: '/app/scan' }],
};
