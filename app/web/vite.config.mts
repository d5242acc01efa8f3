import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { manifest } from './manifest.mjs';
import { createViteOptions } from './viteOptions.mjs';

const LIST_MODULE_PATTERN = /\/((Drawer|Folder|FilingBasket)Screen|DocumentList|ColumnList)\.tsx$/;
const SCREEN_MODULE_PATTERN =
  /\/((Scan|ReviewScan|DocumentViewer|Search|ReviewBasket|History|Account|Sent)Screen|AccessSheets)\.tsx$/;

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
      rolldownOptions: {
        treeshake: {
          // The package declares no `sideEffects`. Its unused lists call `require('react-native')`,
          // which would retain every export of react-native-web in the entry chunk.
          moduleSideEffects: [{ test: /react-native-calendars/, sideEffects: false }],
        },
        output: {
          // Cabinet would otherwise load dozens of small chunks, which compress poorly.
          codeSplitting: {
            groups: [
              { name: 'icons', test: /iconPaths\.ts$/ },
              { name: 'startup', tags: ['$initial'] },
              // Sign in uses these too, and must not load the member chunk for them.
              { name: 'common', test: /\/(BrandMark|Notice)\.tsx$/ },
              { name: 'member', test: /MemberNavigator\.tsx$/ },
              // The screens that `MemberNavigator` preloads would otherwise take ninety requests.
              { name: 'signIn', test: /SignInScreen\.tsx$/ },
              { name: 'schemas', test: /\/(contract\/src|zod)\// },
              { name: 'lists', test: LIST_MODULE_PATTERN },
              { name: 'screens', test: SCREEN_MODULE_PATTERN },
            ],
          },
        },
      },
    },
  }),
);
