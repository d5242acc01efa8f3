import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Paths relative to the device's base path. */
export type LinkingConfig = NonNullable<LinkingOptions<RootStackParamList>['config']>;

function parsePageNumber(text: string): number | undefined {
  const pageNumber = Number(text);
  return Number.isSafeInteger(pageNumber) && pageNumber >= 1 ? pageNumber : undefined;
}

export const signedOutLinkingConfig: LinkingConfig = {
  initialRouteName: 'SignIn',
  screens: {
    // The wildcard shows Sign in at any member URL, so that URL survives a reload.
    SignIn: { path: 'sign-in', alias: ['*'] },
    SignUp: 'sign-up',
    EmailLink: 'email-link',
    Join: 'join',
  },
};

export const onboardingLinkingConfig: LinkingConfig = {
  initialRouteName: 'CreateBusiness',
  screens: { CreateBusiness: 'create-business', Join: 'join' },
};

export const memberLinkingConfig: LinkingConfig = {
  // Puts the tabs under a screen that was opened by URL, so that it has a back destination.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Cabinet: 'cabinet',
        FilingBasket: 'basket',
        ReviewBasket: 'review',
        Account: 'account',
      },
    },
    Drawer: 'drawers/:drawerId',
    Folder: 'folders/:folderId',
    DocumentViewer: { path: 'documents/:documentId', parse: { page: parsePageNumber } },
    EditPages: 'documents/:documentId/pages',
    History: 'documents/:documentId/history',
    Search: { path: 'search', parse: { page: parsePageNumber } },
    Invite: 'invite',
    Join: 'join',
    Scan: 'scan',
    ReviewScan: 'scan/review',
    Sent: 'sent',
    Import: 'import',
    Export: 'export',
    Sort: 'basket/sort',
    Activity: 'activity',
    Trash: 'trash',
    Team: 'team',
    Member: 'team/members/:memberId',
    Devices: 'account/devices',
  },
};
