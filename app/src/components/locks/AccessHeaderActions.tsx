import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import { useMember } from '../../context/AuthContext';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useLayout } from '../../hooks/useLayout';
import { Button, IconButton } from '../common';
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
  /** For a header that has room for text beside the icons. */
  showsLabels?: boolean;
}

/** An owner's header buttons. A narrow header has room for Lock only. */
export function AccessHeaderActions({
  item,
  hasInheritedLock,
  showsLabels,
}: AccessHeaderActionsProps): ReactElement | null {
  const { role } = useMember();
  const { isWide } = useLayout();
  const sheet = useItemMenu<AccessSheetName>();
  if (role !== 'owner') return null;
  const labels = LABELS[item.type];
  const lockIcon = item.lockedTo || hasInheritedLock ? 'lock' : 'lock-open-variant';

  function renderButton(sheetName: AccessSheetName, icon: IconName): ReactElement {
    const action = { icon, label: labels[sheetName], onPress: () => sheet.open(sheetName) };
    if (showsLabels) return <Button {...action} compact variant="text" />;
    return <IconButton {...action} color="primary" />;
  }

  return (
    <>
      {isWide && renderButton('visibility', 'eye')}
      {renderButton('lock', lockIcon)}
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
