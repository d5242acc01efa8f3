import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useCanFile } from '../../hooks/useCanFile';
import { OWNER_SCREENS } from '../../navigation/ownerScreens';
import { SettingsGroup, SettingsRow } from '../common';
import { BackupStatusRow } from './BackupStatusRow';

export function BusinessSettings({ businessName }: { businessName: string }): ReactElement {
  const navigation = useNavigation();
  const isOwner = useMember().role === 'owner';
  const canFile = useCanFile();
  return (
    <SettingsGroup title={businessName}>
      {isOwner &&
        OWNER_SCREENS.map(({ name, description, icon, tone }) => (
          <SettingsRow
            key={name}
            icon={icon}
            tone={tone}
            title={name}
            subtitle={description}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      {canFile && (
        <SettingsRow
          icon="download"
          tone="teal"
          title="Export"
          subtitle="A folder, a drawer or everything"
          onPress={() => navigation.navigate('Export')}
        />
      )}
      <SettingsRow
        icon="cloud-upload"
        tone="success"
        title="Sent"
        subtitle="What this device has sent in"
        onPress={() => navigation.navigate('Sent')}
      />
      {isOwner && <BackupStatusRow />}
    </SettingsGroup>
  );
}
