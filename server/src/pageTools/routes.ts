import { endpoints } from '@drawerful/contract';
import { defineRoute, type Route } from '../http/route';
import { getPageLayout, loadLayoutThumbnail } from './getPageLayout';
import { mergeDocuments } from './mergeDocuments';
import { updatePageLayout } from './updatePageLayout';

export const pageToolRoutes: Route[] = [
  defineRoute(endpoints.getPageLayout, ({ dependencies, actor, params }) =>
    getPageLayout(dependencies, actor, params.id),
  ),
  defineRoute(endpoints.getLayoutThumbnail, async ({ dependencies, actor, params, response }) => {
    const jpeg = await loadLayoutThumbnail(dependencies, actor, params.id, params.index);
    response.set('Cache-Control', 'private, no-store').type('image/jpeg').send(jpeg);
  }),
  defineRoute(endpoints.updatePageLayout, ({ dependencies, actor, params, body }) =>
    updatePageLayout(dependencies, actor, params.id, body),
  ),
  defineRoute(endpoints.mergeDocuments, ({ dependencies, actor, body }) =>
    mergeDocuments(dependencies, actor, body),
  ),
];
