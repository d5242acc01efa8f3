import path from 'node:path';
import { createViteOptions } from '@drawerful/app/web/viteOptions.mjs';
import { createServer, mergeConfig, type InlineConfig, type ViteDevServer } from 'vite';
import { createPreviewPlugin } from './previewPlugin';

const API_PATH_PATTERN = '^/(?!app\\b|$)';

interface WebServerOptions {
  host: string;
  port: number;
  apiUrl: string;
}

/** Serves the browser client and the phone preview with hot reloading, and proxies the API. */
export async function startWebServer({
  host,
  port,
  apiUrl,
}: WebServerOptions): Promise<ViteDevServer> {
  const options: InlineConfig = {
    configFile: false,
    root: path.join(import.meta.dirname, '../../app/web'),
    base: '/app/',
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createPreviewPlugin()],
    server: { host, port, strictPort: true, proxy: { [API_PATH_PATTERN]: { target: apiUrl } } },
  };
  const viteServer = await createServer(mergeConfig(createViteOptions('development'), options));
  return viteServer.listen();
}
