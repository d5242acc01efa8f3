import type { ReactElement } from 'react';
import { BasketSummary } from '../components/cabinet/BasketSummary';
import { CabinetScrollView } from '../components/cabinet/CabinetScrollView';
import { DrawerList } from '../components/cabinet/DrawerList';
import { RecentDocuments } from '../components/cabinet/RecentDocuments';
import { SendInOnlyHome } from '../components/cabinet/SendInOnlyHome';
import { Button, Header, Screen, SearchButton } from '../components/common';
import { FirstRunGuide } from '../components/firstRun/FirstRunGuide';
import { ScanButton } from '../components/layout/ScanButton';
import { useMember } from '../context/AuthContext';
import { useCanFile } from '../hooks/useCanFile';
import type { TabScreenProps } from '../navigation/types';

export function CabinetScreen({ navigation }: TabScreenProps<'Cabinet'>): ReactElement {
  const { businessName } = useMember();
  const canFile = useCanFile();
  return (
    <Screen
      header={
        <Header
          title={businessName ?? 'Cabinet'}
          actions={
            <Button
              compact
              icon="upload"
              label="Import"
              aria-label="Import files"
              variant="text"
              onPress={() => navigation.navigate('Import')}
            />
          }
        />
      }
    >
      <CabinetScrollView>
        {(cabinet) =>
          canFile ? (
            <>
              <SearchButton
                label="Search papers and folders"
                onPress={() => navigation.navigate('Search')}
              />
              <BasketSummary cabinet={cabinet} />
              <DrawerList cabinet={cabinet} />
              <FirstRunGuide cabinet={cabinet} />
              <RecentDocuments cabinet={cabinet} />
            </>
          ) : (
            <SendInOnlyHome cabinet={cabinet} />
          )
        }
      </CabinetScrollView>
      <ScanButton />
    </Screen>
  );
}
