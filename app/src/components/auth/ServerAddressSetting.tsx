import { useState, type ReactElement } from 'react';
import { useApi } from '../../context/ApiContext';
import { useDevice } from '../../context/DeviceContext';
import { formatServerUrl } from '../../services/serverAddress';
import { Button } from '../common';
import { createLazyComponent } from '../layout/lazyComponent';

const ServerAddressSheet = createLazyComponent(
  async () => (await import('./ServerAddressSheet')).ServerAddressSheet,
  { showsSpinner: false },
);

export function ServerAddressSetting(): ReactElement | null {
  const { client } = useApi();
  const { serverPolicy } = useDevice();
  const [isEditing, setIsEditing] = useState(false);
  if (!serverPolicy) return null;

  return (
    <>
      <Button
        label={`Server: ${formatServerUrl(client.serverUrl)}`}
        icon="server"
        variant="text"
        compact
        onPress={() => setIsEditing(true)}
      />
      <ServerAddressSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
