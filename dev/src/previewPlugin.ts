import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { normalizePath, type Plugin } from 'vite';
import { createInvoice, SUPPLIERS } from './sample/invoices';
import { renderPaperScan } from './sample/renderPaper';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../preview');

function renderRandomInvoice(): Promise<Buffer> {
  const suppliers = Object.values(SUPPLIERS);
  const supplier = suppliers[randomInt(suppliers.length)] ?? SUPPLIERS.fuel;
  return renderPaperScan(
    createInvoice(supplier, `INV-${randomInt(10_000, 100_000)}`, randomInt(10)),
  );
}

/** Serves the phone-sized frame at /preview, its app at /phone, and the stand-in scanner's pages. */
export function createPreviewPlugin(): Plugin {
  return {
    name: 'drawerful-preview',
    configureServer(viteServer) {
      const app = express();
      app.get('/preview', (_request, response) =>
        response.sendFile('frame.html', { root: PREVIEW_DIRECTORY }),
      );
      app.get('/preview/scan.jpg', async (_request, response) => {
        response
          .set('Cache-Control', 'no-store')
          .type('jpeg')
          .send(await renderRandomInvoice());
      });
      app.get('/phone/{*screenPath}', async (_request, response) => {
        const template = await readFile(path.join(PREVIEW_DIRECTORY, 'index.html'), 'utf8');
        const entryUrl = path.posix.join('/@fs', normalizePath(PREVIEW_DIRECTORY), 'main.tsx');
        response.send(
          await viteServer.transformIndexHtml(
            '/index.html',
            template.replace('./main.tsx', entryUrl),
          ),
        );
      });
      viteServer.middlewares.use(app);
    },
  };
}
