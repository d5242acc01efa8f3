import type { ReactElement } from 'react';
import { DeviceRow } from '../components/account/DeviceRow';
import { AppText, Header, Screen } from '../components/common';
import { PagedList } from '../components/documents/PagedList';
import { useSignedInDevices } from '../hooks/useSignedInDevices';
import { defineStyles, useStyles } from '../hooks/useStyles';
import type { RootScreenProps } from '../navigation/types';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>): ReactElement {
  const styles = useStyles(createStyles);
  const query = useSignedInDevices();
  return (
    <Screen header={<Header title="Signed-in devices" onBack={() => navigation.goBack()} />}>
      <PagedList
        query={query}
        items={query.data}
        renderItem={({ item }) => <DeviceRow device={item} />}
        header={
          <AppText variant="small" color="textSecondary" style={styles.hint}>
            Lost a phone, or don't recognize a device? Sign it out here, then change your password.
          </AppText>
        }
        emptyState={null}
      />
    </Screen>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  hint: { marginBottom: spacing.md },
}));
