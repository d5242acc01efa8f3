import type { ReactElement } from 'react';
import { Icon } from '../common';

interface LockIconProps {
  hasOwnLock: boolean;
  lockedContainer?: 'folder' | 'drawer';
  size?: number;
}

/** Marks an item that is under its own or an inherited lock. */
export function LockIcon({
  hasOwnLock,
  lockedContainer,
  size = 18,
}: LockIconProps): ReactElement | null {
  if (!hasOwnLock && !lockedContainer) return null;
  const label = hasOwnLock ? 'Locked' : `In a locked ${lockedContainer}`;
  return <Icon name="lock" size={size} label={label} />;
}
