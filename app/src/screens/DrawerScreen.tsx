import type { ReactElement } from 'react';
import { CabinetScrollView } from '../components/cabinet/CabinetScrollView';
import { FolderList } from '../components/cabinet/FolderList';
import { UnavailableState } from '../components/cabinet/UnavailableState';
import { Header, Screen } from '../components/common';
import { ScanButton } from '../components/layout/ScanButton';
import { AccessHeaderActions } from '../components/locks/AccessHeaderActions';
import { useCabinet } from '../hooks/useCabinet';
import { useLayout } from '../hooks/useLayout';
import { useScreenTitle } from '../hooks/useScreenTitle';
import type { RootScreenProps } from '../navigation/types';
import { formatCount } from '../utils/format';

export function DrawerScreen({ navigation, route }: RootScreenProps<'Drawer'>): ReactElement {
  const { drawerId } = route.params;
  const { isWide } = useLayout();
  const drawer = useCabinet().data?.drawers.find(({ id }) => id === drawerId);
  const title = drawer?.name ?? 'Drawer';
  useScreenTitle(title);

  const header = (
    <Header
      title={title}
      subtitle={drawer && formatCount(drawer.documentCount, 'paper')}
      actions={
        drawer && <AccessHeaderActions item={{ ...drawer, type: 'drawer' }} showsLabels={isWide} />
      }
      onBack={isWide ? undefined : navigation.goBack}
    />
  );
  return (
    <Screen header={header}>
      <CabinetScrollView>
        {({ folders }) =>
          drawer ? (
            <FolderList
              drawer={drawer}
              folders={folders.filter((folder) => folder.drawerId === drawerId)}
            />
          ) : (
            <UnavailableState kind="drawer" />
          )
        }
      </CabinetScrollView>
      <ScanButton />
    </Screen>
  );
}
