import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import packageManifest from './package.json' with { type: 'json' };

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
  // The contract is TypeScript source, so it is bundled.
  external: Object.keys(packageManifest.dependencies).filter(
    (name) => name !== '@drawerful/contract',
  ),
  logLevel: 'warning',
});
