import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { createViteOptions } from './viteOptions.mjs';

export default defineConfig(({ mode }) =>
  mergeConfig(createViteOptions(mode), {
    root: import.meta.dirname,
    base: '/app/',
    plugins: [compression({ algorithms: ['brotliCompress', 'gzip'] })],
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      sourcemap: 'hidden',
      chunkSizeWarningLimit: 1_000,
    },
  }),
);
