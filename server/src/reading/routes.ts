import { endpoints } from '@drawerful/contract';
import { loadVisibleDocument } from '../access/loaders';
import { defineRoute, type Route } from '../http/route';

export const readingRoutes: Route[] = [
  defineRoute(endpoints.getReadingStatus, async ({ dependencies, actor, params }) => {
    const document = await loadVisibleDocument(dependencies.database, actor, params.id);
    return { reading: document.reading, holdReason: document.holdReason };
  }),
];
