import type { ReactElement } from 'react';
import { CabinetScrollView } from '../components/cabinet/CabinetScrollView';
import { DrawerList } from '../components/cabinet/DrawerList';
import { RecentDocuments } from '../components/cabinet/RecentDocuments';
import { SendInOnlyHome } from '../components/cabinet/SendInOnlyHome';
import { Header, IconButton, Screen, SearchButton, SummaryCard } from '../components/common';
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
            <IconButton
              icon="upload"
              label="Import files"
              color="primary"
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
              <SummaryCard
                items={[
                  {
                    label: 'Filing Basket',
                    value: cabinet.basketCount,
                    onPress: () => navigation.navigate('FilingBasket'),
                  },
                  {
                    label: 'Review Basket',
                    value: cabinet.reviewCount,
                    tone: cabinet.reviewCount > 0 ? 'warning' : 'success',
                    onPress: () => navigation.navigate('ReviewBasket'),
                  },
                ]}
              />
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
