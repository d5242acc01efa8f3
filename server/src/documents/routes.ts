import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { cancelUpload } from './cancelUpload';
import { createDocument } from './createDocument';
import { finishUpload } from './finishUpload';
import { getDocument, getDocumentMetadata } from './getDocument';
import { listDocuments } from './listDocuments';
import { updateDocument } from './updateDocument';

export const documentRoutes: Route[] = [
  defineRoute(endpoints.createDocument, ({ dependencies, actor, body }) =>
    createDocument(dependencies, actor, body),
  ),
  defineRoute(endpoints.cancelUpload, ({ dependencies, actor, params }) =>
    cancelUpload(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.finishUpload, async ({ dependencies, actor, params }) => {
    await finishUpload(dependencies, actor, params.id);
    return { id: params.id };
  }),
  defineRoute(endpoints.getDocument, ({ dependencies, actor, params }) =>
    getDocument(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.getDocumentMetadata, ({ dependencies, actor, params }) =>
    getDocumentMetadata(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.updateDocument, ({ dependencies, actor, params, body }) =>
    updateDocument(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.listFolderDocuments, ({ dependencies, actor, params, query }) =>
    listDocuments(dependencies, actor, params.id, query),
  ),
  defineRoute(endpoints.listBasketDocuments, ({ dependencies, actor, query }) =>
    listDocuments(dependencies, actor, null, query),
  ),
];
