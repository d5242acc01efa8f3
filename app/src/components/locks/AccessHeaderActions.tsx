import type { ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useLayout } from '../../hooks/useLayout';
import { IconButton } from '../common';
import type { AccessSheetName } from './AccessSheets';
import { LazyAccessSheets } from './LazyAccessSheets';
import type { LockableItem } from './lockableItem';

const LABELS = {
  drawer: { lock: 'Lock drawer', visibility: 'Who can see this drawer?' },
  folder: { lock: 'Lock folder', visibility: 'Who can see this folder?' },
  document: { lock: 'Lock', visibility: 'Who can see this paper?' },
};

interface AccessHeaderActionsProps {
  item: LockableItem;
  hasInheritedLock?: boolean;
}

/** An owner's header buttons. A narrow header has room for Lock only. */
export function AccessHeaderActions({
  item,
  hasInheritedLock,
}: AccessHeaderActionsProps): ReactElement | null {
  const { role } = useMember();
  const { isWide } = useLayout();
  const sheet = useItemMenu<AccessSheetName>();
  if (role !== 'owner') return null;
  const iconWithoutOwnLock = hasInheritedLock ? 'lock-outline' : 'lock-open-variant';

  return (
    <>
      {isWide && (
        <IconButton
          icon="eye"
          label={LABELS[item.type].visibility}
          color="primary"
          onPress={() => sheet.open('visibility')}
        />
      )}
      <IconButton
        icon={item.lockedTo ? 'lock' : iconWithoutOwnLock}
        label={LABELS[item.type].lock}
        color="primary"
        onPress={() => sheet.open('lock')}
      />
      {sheet.item && (
        <LazyAccessSheets
          item={item}
          openSheet={sheet.isOpen ? sheet.item : null}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
