import { endpoints } from '@drawerful/contract';
import { sql } from 'drizzle-orm';
import { ApiError } from '../http/apiError';
import { defineRoute, type Route } from '../http/route';

export const systemRoutes: Route[] = [
  defineRoute(endpoints.getHealth, async ({ dependencies: { database, logger } }) => {
    try {
      await database.execute(sql`select 1`);
    } catch (err) {
      logger.error({ err }, 'Health check query failed');
      throw new ApiError('service_unavailable');
    }
    return { status: 'ok' as const };
  }),
];
