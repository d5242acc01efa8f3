import { createApiClient, type ApiClient } from './client';
import { createAccountApi, type AccountApi } from './services/accountApi';
import { createAuthApi, type AuthApi } from './services/authApi';
import { createBulkApi, type BulkApi } from './services/bulkApi';
import { createBackupApi, type BackupApi } from './services/backupApi';
import { createCabinetApi, type CabinetApi } from './services/cabinetApi';
import { createDocumentsApi, type DocumentsApi } from './services/documentsApi';
import { createDuplicatesApi, type DuplicatesApi } from './services/duplicatesApi';
import { createExportsApi, type ExportsApi } from './services/exportsApi';
import { createHistoryApi, type HistoryApi } from './services/historyApi';
import { createInvitesApi, type InvitesApi } from './services/invitesApi';
import { createLocksApi, type LocksApi } from './services/locksApi';
import { createPagesApi, type PagesApi } from './services/pagesApi';
import { createPageToolsApi, type PageToolsApi } from './services/pageToolsApi';
import { createReviewApi, type ReviewApi } from './services/reviewApi';
import { createSearchApi, type SearchApi } from './services/searchApi';
import { createSuggestionsApi, type SuggestionsApi } from './services/suggestionsApi';
import { createTeamApi, type TeamApi } from './services/teamApi';
import { createTrashApi, type TrashApi } from './services/trashApi';

export interface Api {
  client: ApiClient;
  account: AccountApi;
  auth: AuthApi;
  bulk: BulkApi;
  cabinet: CabinetApi;
  documents: DocumentsApi;
  duplicates: DuplicatesApi;
  exports: ExportsApi;
  history: HistoryApi;
  invites: InvitesApi;
  locks: LocksApi;
  pages: PagesApi;
  pageTools: PageToolsApi;
  review: ReviewApi;
  search: SearchApi;
  suggestions: SuggestionsApi;
  team: TeamApi;
  backup: BackupApi;
  trash: TrashApi;
}

export function createApi(serverUrl: string): Api {
  const client = createApiClient(serverUrl);
  return {
    client,
    account: createAccountApi(client),
    auth: createAuthApi(client),
    bulk: createBulkApi(client),
    cabinet: createCabinetApi(client),
    documents: createDocumentsApi(client),
    duplicates: createDuplicatesApi(client),
    exports: createExportsApi(client),
    history: createHistoryApi(client),
    invites: createInvitesApi(client),
    locks: createLocksApi(client),
    pages: createPagesApi(client),
    pageTools: createPageToolsApi(client),
    review: createReviewApi(client),
    search: createSearchApi(client),
    suggestions: createSuggestionsApi(client),
    team: createTeamApi(client),
    backup: createBackupApi(client),
    trash: createTrashApi(client),
  };
}
