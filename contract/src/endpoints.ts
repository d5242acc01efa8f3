import { accountEndpoints } from './accounts';
import { assigneeEndpoints } from './assignees';
import { auditEndpoints } from './audit';
import { backupEndpoints } from './backup';
import { bulkEndpoints } from './bulk';
import { cabinetEndpoints } from './cabinet';
import { dateEndpoints } from './dates';
import { documentEndpoints } from './documents';
import { duplicateEndpoints } from './duplicates';
import { exportEndpoints } from './exports';
import { inviteEndpoints } from './invites';
import { lockEndpoints } from './locks';
import { pageEndpoints } from './pages';
import { pageToolEndpoints } from './pageTools';
import { readingEndpoints } from './reading';
import { recentEndpoints } from './recent';
import { reminderEndpoints } from './reminders';
import { reviewEndpoints } from './review';
import { searchEndpoints } from './search';
import { suggestionEndpoints } from './suggestions';
import { systemEndpoints } from './system';
import { teamEndpoints } from './team';
import { trashEndpoints } from './trash';

/** Every endpoint of the API, by operation id. */
export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...teamEndpoints,
  ...inviteEndpoints,
  ...cabinetEndpoints,
  ...documentEndpoints,
  ...bulkEndpoints,
  ...recentEndpoints,
  ...pageEndpoints,
  ...pageToolEndpoints,
  ...exportEndpoints,
  ...readingEndpoints,
  ...dateEndpoints,
  ...duplicateEndpoints,
  ...lockEndpoints,
  ...assigneeEndpoints,
  ...auditEndpoints,
  ...backupEndpoints,
  ...trashEndpoints,
  ...reviewEndpoints,
  ...searchEndpoints,
  ...suggestionEndpoints,
  ...reminderEndpoints,
};

export type Endpoints = typeof endpoints;
export type OperationId = keyof Endpoints;
