import { formatDefaultName } from '@drawerful/contract';
import type { DocumentFields } from '../../services/uploads/uploadJob';

/** Returns the typed name, or the default that the server gives to a blank one. */
export function getUploadName(
  { name, capturedAt }: Pick<DocumentFields, 'name' | 'capturedAt'>,
  timeZone: string,
): string {
  return name?.trim() || formatDefaultName(new Date(capturedAt ?? Date.now()), timeZone);
}
