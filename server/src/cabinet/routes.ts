import { endpoints } from '@drawerful/contract';
import { paginateArray } from '../http/pagination';
import { defineRoute, type Route } from '../http/route';
import { createBusiness } from './businesses';
import { createDrawer, deleteDrawer, renameDrawer } from './drawers';
import { createFolder, deleteFolder, listDrawerFolders, updateFolder } from './folders';
import { getCabinet } from './queries';

export const cabinetRoutes: Route[] = [
  defineRoute(endpoints.createBusiness, ({ dependencies, session, body }) =>
    createBusiness(dependencies, session.accountId, body.name),
  ),
  defineRoute(endpoints.getCabinet, ({ dependencies, actor }) =>
    getCabinet(dependencies.database, actor, dependencies.clock.now()),
  ),
  defineRoute(endpoints.listDrawers, async ({ dependencies, actor, query }) => {
    const { drawers } = await getCabinet(dependencies.database, actor, dependencies.clock.now());
    return paginateArray(drawers, query);
  }),
  defineRoute(endpoints.createDrawer, ({ dependencies, actor, body }) =>
    createDrawer(dependencies, actor, body.name),
  ),
  defineRoute(endpoints.updateDrawer, ({ dependencies, actor, params, body }) =>
    renameDrawer(dependencies, actor, params.id, body.name),
  ),
  defineRoute(endpoints.deleteDrawer, ({ dependencies, actor, params }) =>
    deleteDrawer(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.listFolders, async ({ dependencies, actor, params, query }) =>
    paginateArray(await listDrawerFolders(dependencies, actor, params.id), query),
  ),
  defineRoute(endpoints.createFolder, ({ dependencies, actor, params, body }) =>
    createFolder(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.updateFolder, ({ dependencies, actor, params, body }) =>
    updateFolder(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.deleteFolder, ({ dependencies, actor, params }) =>
    deleteFolder(dependencies, actor, params.id),
  ),
];
