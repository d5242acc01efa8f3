import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { endpoints } from '@drawerful/contract';
import type { Response } from 'express';
import { ApiError } from '../http/apiError';
import { defineRoute, type Route } from '../http/route';
import { buildAttachmentHeader } from './fileName';
import { uploadFile } from './intake';
import { openPage } from './openPage';
import { shareDocumentPdf } from './pdfExport';
import { getPreviewLocation, loadPreview } from './previews';
import { drainChunks } from './uploadStream';

const DRAIN_TIMEOUT_MS = 1_000;

/**
 * Discards the unread part of a refused upload, because many clients read no response until they
 * have sent the whole body. Without keep-alive, Node closes the socket after the response, and
 * unread data would then reset the connection; so in that case the response waits for the drain.
 */
async function discardUnreadBody(chunks: AsyncIterator<Buffer>, response: Response): Promise<void> {
  // The drain rejects if the client disconnects, which is a normal reaction to a refusal.
  const drained = Promise.allSettled([drainChunks(chunks)]);
  if (!response.shouldKeepAlive) await Promise.race([drained, delay(DRAIN_TIMEOUT_MS)]);
}

export const pageRoutes: Route[] = [
  defineRoute(endpoints.uploadPage, async (context) => {
    const { dependencies, actor, params, query, headers, request, response } = context;
    const chunks: AsyncIterator<Buffer> = request[Symbol.asyncIterator]();
    const contentLength = request.get('Content-Length');
    const declaredByteCount = contentLength === undefined ? undefined : Number(contentLength);
    try {
      return await uploadFile(dependencies, actor, {
        documentId: params.id,
        index: params.index,
        rotation: query.rotation,
        body: { chunks, declaredByteCount, sha256: headers['x-sha256'] },
      });
    } catch (error) {
      // A client that disconnects during an upload is not a server error.
      if (request.readableAborted) throw new ApiError('unreadable_file');
      await discardUnreadBody(chunks, response);
      throw error;
    }
  }),

  defineRoute(endpoints.getPageImage, async (context) => {
    const { dependencies, actor, params, query, request, response } = context;
    const source = await openPage(dependencies, actor, {
      documentId: params.id,
      index: params.index,
      size: query.size,
    });
    const etag = `"${getPreviewLocation(source, query.size).key}"`;
    // "no-store" keeps pages out of HTTP caches, which outlive a sign-out or a loss of access.
    const cacheHeaders = { ETag: etag, 'Cache-Control': 'private, no-store' };
    if (request.get('If-None-Match')?.includes(etag)) {
      response.status(304).set(cacheHeaders).end();
      return;
    }
    const jpeg = await loadPreview(dependencies, source, query.size);
    response.set(cacheHeaders).type('image/jpeg').send(jpeg);
  }),

  defineRoute(endpoints.getDocumentPdf, async ({ dependencies, actor, params, response }) => {
    const pdf = await shareDocumentPdf(dependencies, actor, params.id);
    response.type('application/pdf').set({
      'Content-Disposition': buildAttachmentHeader(pdf.fileName),
      'Cache-Control': 'private, no-store',
    });
    if (pdf.byteCount !== undefined) response.set('Content-Length', String(pdf.byteCount));
    await pipeline(pdf.content, response);
  }),
];
