import { accountEndpoints } from './accounts';
import { auditEndpoints } from './audit';
import { cabinetEndpoints } from './cabinet';
import { documentEndpoints } from './documents';
import { inviteEndpoints } from './invites';
import { lockEndpoints } from './locks';
import { pageEndpoints } from './pages';
import { searchEndpoints } from './search';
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
  ...pageEndpoints,
  ...lockEndpoints,
  ...auditEndpoints,
  ...trashEndpoints,
  ...searchEndpoints,
};
