import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { manifest } from './manifest.mjs';
import { createViteOptions } from './viteOptions.mjs';

export default defineConfig(({ mode }) =>
  mergeConfig(createViteOptions(mode), {
    root: import.meta.dirname,
    base: '/app/',
    plugins: [
      VitePWA({
        strategies: 'injectManifest',
        srcDir: '.',
        filename: 'serviceWorker.ts',
        injectRegister: false,
        manifest,
        injectManifest: {
          globPatterns: ['**/*.{html,js,css,wasm,svg,png}'],
          // The scanner uses only scanic's classical detector.
          globIgnores: ['assets/scanic-{mlDetector,ort}*'],
          rollupFormat: 'iife',
        },
        includeManifestIcons: false,
      }),
      compression({ algorithms: ['brotliCompress', 'gzip'] }),
    ],
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      sourcemap: 'hidden',
      chunkSizeWarningLimit: 1_000,
    },
  }),
);
