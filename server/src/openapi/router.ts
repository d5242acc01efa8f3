import { Router } from 'express';
import type { Settings } from '../settings';

/** Serves /openapi.json, which is generated at its first request. */
export function createOpenApiRouter(settings: Settings): Router {
  const router = Router();
  let documentJson: string | undefined;
  router.get('/openapi.json', async (_request, response) => {
    const { buildOpenApiDocument } = await import('./buildDocument');
    documentJson ??= JSON.stringify(buildOpenApiDocument(settings.publicUrl));
    response.set('Cache-Control', 'no-cache').type('json').send(documentJson);
  });
  return router;
}
