import type { ReactElement } from 'react';
import { LazyNameSheet } from '../components/cabinet/LazyNameSheet';
import { LazyDocumentList } from '../components/documents/LazyDocumentList';
import { LazyDocumentViewer } from '../components/layout/ListDetailLayout';
import { LazyAccessSheets } from '../components/locks/LazyAccessSheets';
import { ReminderNotifications } from '../components/review/ReminderNotifications';
import { ShareInSheet } from '../components/shareIn/ShareInSheet';
import { GlobalShortcuts } from '../components/shortcuts/GlobalShortcuts';
import { BulkActionProvider } from '../context/BulkActionContext';
import { useDevice } from '../context/DeviceContext';
import { ImportProvider } from '../context/ImportContext';
import { PersistedQueries } from '../context/PersistedQueries';
import { ScanStackProvider } from '../context/ScanStackContext';
import { UploadQueueProvider } from '../context/UploadQueueContext';
import { useLiveChanges } from '../hooks/useLiveChanges';
import { usePreload } from '../hooks/usePreload';
import { useResetOnAccessChange } from '../hooks/useResetOnAccessChange';
import { AppNavigationContainer } from './AppNavigationContainer';
import {
  AccountScreen,
  ActivityScreen,
  DevicesScreen,
  DocumentViewerScreen,
  DrawerScreen,
  EditPagesScreen,
  ExportScreen,
  FilingBasketScreen,
  FolderScreen,
  HistoryScreen,
  ImportScreen,
  InviteScreen,
  MemberJoinScreen,
  MemberScreen,
  ReviewBasketScreen,
  ReviewScanScreen,
  ScanScreen,
  SearchScreen,
  SentScreen,
  SignInScreen,
  SortScreen,
  TeamScreen,
  TrashScreen,
} from './lazyScreens';
import { memberLinkingConfig } from './linking';
import { renderScreenLayout } from './ScreenLayout';
import { SidebarLayout } from './sidebar/SidebarLayout';
import { Stack, stackScreenOptions } from './stack';
import { TabNavigator } from './TabNavigator';

const PRELOADED_COMPONENTS = [
  DrawerScreen,
  FolderScreen,
  FilingBasketScreen,
  LazyDocumentList,
  ScanScreen,
  ReviewScanScreen,
  DocumentViewerScreen,
  LazyDocumentViewer,
  LazyAccessSheets,
  SearchScreen,
  ReviewBasketScreen,
  HistoryScreen,
  AccountScreen,
  SentScreen,
  LazyNameSheet,
  SignInScreen,
];

export function MemberNavigator({ initialPath }: { initialPath?: string }): ReactElement {
  const { notifications } = useDevice();
  usePreload(PRELOADED_COMPONENTS);
  useResetOnAccessChange();
  useLiveChanges();

  return (
    <PersistedQueries>
      <UploadQueueProvider>
        <ScanStackProvider>
          <BulkActionProvider>
            <AppNavigationContainer linkingConfig={memberLinkingConfig} initialPath={initialPath}>
              {/* First, so that a screen's own shortcuts take precedence. */}
              <GlobalShortcuts />
              <Stack.Navigator
                screenOptions={stackScreenOptions}
                screenLayout={renderScreenLayout}
                layout={({ state, children }) => (
                  <ImportProvider state={state}>
                    <SidebarLayout state={state}>{children}</SidebarLayout>
                  </ImportProvider>
                )}
              >
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="Drawer" component={DrawerScreen} />
                <Stack.Screen name="Folder" component={FolderScreen} />
                <Stack.Screen
                  name="DocumentViewer"
                  component={DocumentViewerScreen}
                  options={{ title: 'Paper' }}
                />
                <Stack.Screen
                  name="History"
                  component={HistoryScreen}
                  options={{ title: 'History' }}
                />
                <Stack.Screen
                  name="Invite"
                  component={InviteScreen}
                  options={{ title: 'Invite' }}
                />
                <Stack.Screen
                  name="Join"
                  component={MemberJoinScreen}
                  options={{ title: 'Join' }}
                />
                <Stack.Screen
                  name="Search"
                  component={SearchScreen}
                  options={{ title: 'Search' }}
                />
                <Stack.Screen name="Scan" component={ScanScreen} options={{ title: 'Scan' }} />
                <Stack.Screen
                  name="ReviewScan"
                  component={ReviewScanScreen}
                  options={{ title: 'Review Scan' }}
                />
                <Stack.Screen
                  name="EditPages"
                  component={EditPagesScreen}
                  options={{ title: 'Edit pages' }}
                />
                <Stack.Screen
                  name="Import"
                  component={ImportScreen}
                  options={{ title: 'Import' }}
                />
                <Stack.Screen name="Sent" component={SentScreen} options={{ title: 'Sent' }} />
                <Stack.Screen
                  name="Sort"
                  component={SortScreen}
                  options={{ title: 'Sort the basket' }}
                />
                <Stack.Screen
                  name="Export"
                  component={ExportScreen}
                  options={{ title: 'Export' }}
                />
                <Stack.Screen name="Team" component={TeamScreen} options={{ title: 'Team' }} />
                <Stack.Screen
                  name="Member"
                  component={MemberScreen}
                  options={{ title: 'Team member' }}
                />
                <Stack.Screen
                  name="Devices"
                  component={DevicesScreen}
                  options={{ title: 'Signed-in devices' }}
                />
                <Stack.Screen
                  name="Activity"
                  component={ActivityScreen}
                  options={{ title: 'Activity' }}
                />
                <Stack.Screen name="Trash" component={TrashScreen} options={{ title: 'Trash' }} />
              </Stack.Navigator>
              <ShareInSheet />
              {notifications && <ReminderNotifications notifications={notifications} />}
            </AppNavigationContainer>
          </BulkActionProvider>
        </ScanStackProvider>
      </UploadQueueProvider>
    </PersistedQueries>
  );
}
