import { endpoints } from '@drawerful/contract';
import { listVisibleFolders } from './queries';
import { defineFakeRoute, FakeApiError } from './route';

export const CANNED_SUGGESTION = { name: 'Acme Supply invoice 1042', folderName: 'AP' };

export const suggestionRoutes = [
  defineFakeRoute(endpoints.suggestFiling, ({ store, member }) => {
    if (member.aiConsent !== 'allowed') throw new FakeApiError('consent_required');
    const folder = listVisibleFolders(store, member).find(
      ({ name }) => name === CANNED_SUGGESTION.folderName,
    );
    return {
      name: CANNED_SUGGESTION.name,
      folderName: folder?.name ?? null,
      folderId: folder?.id ?? null,
    };
  }),
];
