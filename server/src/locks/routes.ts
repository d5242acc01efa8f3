import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { getItemAccess } from './itemAccess';
import { releaseHold } from './releaseHold';
import { setDocumentLock, setDrawerLock, setFolderLock } from './setLock';

export const lockRoutes: Route[] = [
  defineRoute(endpoints.setDrawerLock, ({ dependencies, actor, params, body }) =>
    setDrawerLock(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.setFolderLock, ({ dependencies, actor, params, body }) =>
    setFolderLock(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.setDocumentLock, ({ dependencies, actor, params, body }) =>
    setDocumentLock(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.getDrawerAccess, ({ dependencies, actor, params }) =>
    getItemAccess(dependencies, actor, { type: 'drawer', id: params.id }),
  ),
  defineRoute(endpoints.getFolderAccess, ({ dependencies, actor, params }) =>
    getItemAccess(dependencies, actor, { type: 'folder', id: params.id }),
  ),
  defineRoute(endpoints.getDocumentAccess, ({ dependencies, actor, params }) =>
    getItemAccess(dependencies, actor, { type: 'document', id: params.id }),
  ),
  defineRoute(endpoints.releaseHold, ({ dependencies, actor, params }) =>
    releaseHold(dependencies, actor, params.id),
  ),
];
