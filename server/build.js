import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import packageManifest from './package.json' with { type: 'json' };

/**
 * The contract is TypeScript source. The others are hundreds of ES modules, most of them unused,
 * which would otherwise all stay in the server's memory.
 */
const BUNDLED_PACKAGES = ['@drawerful/contract', '@date-fns/tz', 'date-fns', 'drizzle-orm', 'zod'];

const outputDirectory = path.resolve(import.meta.dirname, process.argv[2] ?? 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    'src/main.ts',
    'src/cli.ts',
    'src/pages/decoder/decoderWorker.ts',
    'src/pages/decoder/previewWorker.ts',
    'src/reading/readerWorker.ts',
  ],
  outdir: outputDirectory,
  // Flat output, so that a path relative to `import.meta.url` resolves the same in every chunk.
  entryNames: '[name]',
  bundle: true,
  // Without splitting, the external imports of a lazily imported module would load at start.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageManifest.dependencies).filter(
    (name) => !BUNDLED_PACKAGES.includes(name),
  ),
  logLevel: 'warning',
});
