import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

const EXTENSIONS = ['.mjs', '.js', '.mts', '.ts', '.jsx', '.tsx', '.json'];

/** Returns the options that any browser entry point of the app needs, for Vite's `mode`. */
export function createViteOptions(mode: string): UserConfig {
  // React Native libraries publish their browser variants as `.web.js`, and JSX in `.js` files.
  const extensions = ['.web.js', ...EXTENSIONS];
  const moduleTypes = { '.js': 'jsx' } as const;
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    plugins: [react()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } },
    },
    build: { rolldownOptions: { moduleTypes } },
  };
}
