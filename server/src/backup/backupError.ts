import { CommandError } from '../command';

/** A backup or restore failed for a reason that the message explains to the operator. */
export class BackupError extends CommandError {}
