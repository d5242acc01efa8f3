import type { ReactElement } from 'react';
import { Icon } from '../common';

interface LockIconProps {
  hasOwnLock: boolean;
  lockedContainer: 'folder' | 'drawer' | undefined;
  size?: number;
}

/** Filled for the item's own lock, outlined for an inherited one. */
export function LockIcon({
  hasOwnLock,
  lockedContainer,
  size = 18,
}: LockIconProps): ReactElement | null {
  if (hasOwnLock) return <Icon name="lock" size={size} label="Locked" />;
  if (!lockedContainer) return null;
  return <Icon name="lock-outline" size={size} label={`In a locked ${lockedContainer}`} />;
}
