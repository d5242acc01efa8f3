import type { ManifestOptions } from 'vite-plugin-pwa';

const SHARED_MEDIA_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
];
const SHARED_EXTENSIONS = ['.pdf', '.jpg', '.jpeg', '.png', '.heic', '.heif'];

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
  share_target: {
    action: '/app/share-target',
    method: 'POST',
    enctype: 'multipart/form-data',
    params: {
      files: [{ name: 'files', accept: [...SHARED_MEDIA_TYPES, ...SHARED_EXTENSIONS] }],
    },
  },
};
