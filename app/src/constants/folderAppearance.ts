import type { DefaultFolderName, Folder } from '@drawerful/contract';
import type { IconName } from './icons';
import type { Tone } from './theme';

export interface FolderAppearance {
  icon: IconName;
  tone: Tone;
}

const CUSTOM_FOLDER_APPEARANCE: FolderAppearance = { icon: 'folder', tone: 'primary' };

const DEFAULT_FOLDER_APPEARANCES: Record<DefaultFolderName, FolderAppearance> = {
  AP: { icon: 'receipt-text', tone: 'orange' },
  AR: { icon: 'cash-plus', tone: 'success' },
  HR: { icon: 'account-group', tone: 'purple' },
  Bank: { icon: 'bank', tone: 'info' },
  Taxes: { icon: 'percent-box', tone: 'warning' },
  Insurance: { icon: 'shield-check', tone: 'teal' },
  'Licenses & Permits': { icon: 'certificate', tone: 'pink' },
  Fleet: { icon: 'truck', tone: 'cyan' },
  Legal: { icon: 'scale-balance', tone: 'neutral' },
  Medical: { icon: 'medical-bag', tone: 'error' },
  'I-9': { icon: 'card-account-details', tone: 'primary' },
};

export function getFolderAppearance({
  defaultName,
}: Pick<Folder, 'defaultName'>): FolderAppearance {
  return defaultName ? DEFAULT_FOLDER_APPEARANCES[defaultName] : CUSTOM_FOLDER_APPEARANCE;
}
