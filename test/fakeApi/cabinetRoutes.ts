import { endpoints } from '@drawerful/contract';
import {
  listFolderDocuments,
  listVisibleDrawers,
  listVisibleFolders,
  paginateItems,
  requireItem,
  serializeDrawer,
  serializeFolder,
} from './queries';
import { countReviewItems } from './reviewRoutes';
import { defineFakeRoute } from './route';

/** The lists do not implement the `type` filter. */
export const cabinetRoutes = [
  defineFakeRoute(endpoints.getCabinet, ({ store, member }) => ({
    drawers: listVisibleDrawers(store, member).map((drawer) =>
      serializeDrawer(store, member, drawer),
    ),
    folders: listVisibleFolders(store, member).map((folder) =>
      serializeFolder(store, member, folder),
    ),
    basketCount: listFolderDocuments(store, member, null).length,
    reviewCount: countReviewItems(store, member),
  })),

  defineFakeRoute(endpoints.listFolderDocuments, ({ store, member, params, query }) => {
    const folder = requireItem(listVisibleFolders(store, member), params.id);
    return paginateItems(listFolderDocuments(store, member, folder.id), query);
  }),

  defineFakeRoute(endpoints.listBasketDocuments, ({ store, member, query }) =>
    paginateItems(listFolderDocuments(store, member, null), query),
  ),
];
