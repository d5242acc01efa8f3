import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { CabinetScrollView } from '../components/cabinet/CabinetScrollView';
import { DrawerList } from '../components/cabinet/DrawerList';
import { SendInOnlyHome } from '../components/cabinet/SendInOnlyHome';
import { Header, Screen, SearchButton, SummaryCard } from '../components/common';
import { ScanButton } from '../components/layout/ScanButton';
import { useMember } from '../context/AuthContext';
import { useCanFile } from '../hooks/useCanFile';
import type { TabScreenProps } from '../navigation/types';

function countFiledDocuments({ drawers }: Cabinet): number {
  return drawers.reduce((total, drawer) => total + drawer.documentCount, 0);
}

export function CabinetScreen({ navigation }: TabScreenProps<'Cabinet'>): ReactElement {
  const { businessName } = useMember();
  const canFile = useCanFile();
  return (
    <Screen header={<Header title={businessName ?? 'Cabinet'} />}>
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
                  { label: 'Filed papers', value: countFiledDocuments(cabinet), tone: 'success' },
                ]}
              />
              <DrawerList cabinet={cabinet} />
            </>
          ) : (
            <SendInOnlyHome basketCount={cabinet.basketCount} />
          )
        }
      </CabinetScrollView>
      <ScanButton />
    </Screen>
  );
}
