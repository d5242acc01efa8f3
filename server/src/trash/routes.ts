import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { deleteDocument } from './deleteDocument';
import { listTrash } from './listTrash';
import { restoreDocument } from './restoreDocument';

export const trashRoutes: Route[] = [
  defineRoute(endpoints.deleteDocument, ({ dependencies, actor, params }) =>
    deleteDocument(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.restoreDocument, ({ dependencies, actor, params }) =>
    restoreDocument(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.listTrash, ({ dependencies, actor, query }) =>
    listTrash(dependencies, actor, query),
  ),
];
