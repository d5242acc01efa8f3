import type { SignedInDevice } from '@drawerful/contract';
import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import { useMember } from '../../context/AuthContext';
import { useSignOutDevice } from '../../hooks/useSignedInDevices';
import { formatDate, formatDateTime } from '../../utils/dates';
import { AppText, Button, ListRow } from '../common';

const ICONS_BY_KIND: Record<SignedInDevice['kind'], IconName> = {
  phone: 'cellphone',
  computer: 'laptop',
  other: 'devices',
};

export function DeviceRow({ device }: { device: SignedInDevice }): ReactElement {
  const { timeZone } = useMember();
  const signOut = useSignOutDevice(device);
  const icon = ICONS_BY_KIND[device.kind];

  if (device.isCurrent) {
    return (
      <ListRow
        icon={icon}
        tone="success"
        title={device.name}
        details={[`Signed in ${formatDate(device.createdAt, timeZone)}`]}
      >
        <AppText variant="captionStrong" color="success">
          This device
        </AppText>
      </ListRow>
    );
  }
  return (
    <ListRow
      icon={icon}
      title={device.name}
      details={[`Used ${formatDateTime(device.lastUsedAt, timeZone)}`]}
      action={
        <Button
          compact
          label="Sign out"
          variant="dangerText"
          loading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      }
    />
  );
}
