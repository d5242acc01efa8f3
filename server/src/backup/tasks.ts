import { defineTask, type Task } from '../jobs/task';
import { createBackupIfDue } from './createBackup';
import { sendBackupFailureMailTask } from './failureMail';

/** Polls rather than firing once a night, so a backup missed during downtime runs soon after. */
export const checkBackupScheduleTask = defineTask({
  name: 'check_backup_schedule',
  cron: '*/10 * * * *',
  run: (dependencies, _payload, _attemptNumber, shutdownSignal) =>
    createBackupIfDue(dependencies, shutdownSignal),
});

export const backupTasks: Task[] = [checkBackupScheduleTask, sendBackupFailureMailTask];
