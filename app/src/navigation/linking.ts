import { documentTypeFilterSchema } from '@drawerful/contract';
import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** Paths relative to the device's base path. */
export type LinkingConfig = NonNullable<LinkingOptions<RootStackParamList>['config']>;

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
    Tabs: { screens: { Cabinet: 'cabinet', FilingBasket: 'basket', Account: 'account' } },
    Drawer: 'drawers/:drawerId',
    Folder: {
      path: 'folders/:folderId',
      parse: { type: (value) => documentTypeFilterSchema.catch('all').parse(value) },
    },
    DocumentViewer: 'documents/:documentId',
    History: 'documents/:documentId/history',
    Search: 'search',
    Invite: 'invite',
    Join: 'join',
    Scan: 'scan',
    ReviewScan: 'scan/review',
    Sent: 'sent',
    Activity: 'activity',
    Trash: 'trash',
    Team: 'team',
    Member: 'team/members/:memberId',
    Devices: 'account/devices',
  },
};
