import { accountRoutes } from './accounts/routes';
import { assigneeRoutes } from './assignees/routes';
import { auditRoutes } from './audit/routes';
import { backupRoutes } from './backup/routes';
import { bulkRoutes } from './bulk/routes';
import { cabinetRoutes } from './cabinet/routes';
import { dateRoutes } from './dates/routes';
import { documentRoutes } from './documents/routes';
import { duplicateRoutes } from './duplicates/routes';
import { exportRoutes } from './exports/routes';
import type { Route } from './http/route';
import { inviteRoutes } from './invites/routes';
import { lockRoutes } from './locks/routes';
import { pageRoutes } from './pages/routes';
import { pageToolRoutes } from './pageTools/routes';
import { readingRoutes } from './reading/routes';
import { recentRoutes } from './recent/routes';
import { reminderRoutes } from './reminders/routes';
import { reviewRoutes } from './review/routes';
import { searchRoutes } from './search/routes';
import { suggestionRoutes } from './suggestions/routes';
import { systemRoutes } from './system/routes';
import { teamRoutes } from './team/routes';
import { trashRoutes } from './trash/routes';

export const routes: Route[] = [
  ...systemRoutes,
  ...accountRoutes,
  ...teamRoutes,
  ...inviteRoutes,
  ...cabinetRoutes,
  ...documentRoutes,
  ...bulkRoutes,
  ...recentRoutes,
  ...auditRoutes,
  ...backupRoutes,
  ...trashRoutes,
  ...pageRoutes,
  ...pageToolRoutes,
  ...exportRoutes,
  ...readingRoutes,
  ...dateRoutes,
  ...duplicateRoutes,
  ...lockRoutes,
  ...assigneeRoutes,
  ...reviewRoutes,
  ...searchRoutes,
  ...suggestionRoutes,
  ...reminderRoutes,
];
