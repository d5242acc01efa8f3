import type { DocumentSort, DocumentTypeFilter } from '@drawerful/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { SearchFilter } from '../hooks/useSearchResults';

export type ReviewView = 'mine' | 'comingUp' | 'team';

// On a list route, `documentId` is the document that is open beside the list in the wide layout.
// `page` is the 1-based page at which a document opens.

export type TabParamList = {
  Cabinet: undefined;
  FilingBasket: (Partial<DocumentSort> & { documentId?: string }) | undefined;
  ReviewBasket: { documentId?: string; view?: ReviewView } | undefined;
  Account: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  EmailLink: { email?: string; code?: string } | undefined;
  CreateBusiness: undefined;
  Invite: undefined;
  Join: { code?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Drawer: { drawerId: string };
  Folder: Partial<DocumentSort> & {
    folderId: string;
    documentId?: string;
    page?: number;
    type?: DocumentTypeFilter;
  };
  DocumentViewer: { documentId: string; page?: number };
  EditPages: { documentId: string };
  History: { documentId: string };
  Search: (SearchFilter & { q?: string; documentId?: string; page?: number }) | undefined;
  Scan: { folderId?: string } | undefined;
  ReviewScan: undefined;
  Sent: undefined;
  Import: undefined;
  Export: { drawerId?: string; folderId?: string } | undefined;
  Sort: undefined;
  Activity: undefined;
  Trash: undefined;
  Team: undefined;
  Member: { memberId: string };
  Devices: undefined;
};

export type RootNavigation = StackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootStackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
