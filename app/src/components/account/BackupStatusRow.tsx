import type { BackupStatus } from '@drawerful/contract';
import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useMember } from '../../context/AuthContext';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { formatDateTime } from '../../utils/dates';
import { SettingsRow } from '../common';

const APPEARANCES: Record<BackupStatus['health'], { title: string; icon: IconName; tone: Tone }> = {
  ok: { title: 'Backups', icon: 'shield-check', tone: 'success' },
  pending: { title: 'Backups', icon: 'clock-outline', tone: 'neutral' },
  failed: { title: 'The latest backup failed', icon: 'alert-circle', tone: 'error' },
  overdue: { title: 'A backup is overdue', icon: 'alert', tone: 'warning' },
};

function describeStatus({ health, lastSuccessAt }: BackupStatus, timeZone: string): string {
  if (health === 'pending') return "The first backup hasn't finished yet";
  const lastBackup = lastSuccessAt
    ? `Last good backup: ${formatDateTime(lastSuccessAt, timeZone)}`
    : 'No good backup yet';
  return health === 'ok' ? lastBackup : `${lastBackup}. Tell whoever looks after your server.`;
}

export function BackupStatusRow(): ReactElement {
  const { timeZone } = useMember();
  const { data: status, isFetching } = useBackupStatus();

  if (!status) {
    const subtitle = isFetching ? 'Checking…' : "Couldn't check. Come back when you're connected.";
    return <SettingsRow {...APPEARANCES.pending} subtitle={subtitle} />;
  }
  return (
    <SettingsRow {...APPEARANCES[status.health]} subtitle={describeStatus(status, timeZone)} />
  );
}
