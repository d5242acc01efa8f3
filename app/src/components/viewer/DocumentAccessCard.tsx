import type { Cabinet, DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useCabinet } from '../../hooks/useCabinet';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { Card, DetailRow } from '../common';
import { AccessSheets, type AccessSheetName } from '../locks/AccessSheets';
import { findLockedContainer, toLockableDocument } from '../locks/lockableItem';
import { SensitiveSwitch } from './SensitiveSwitch';

interface DocumentAccessCardProps {
  document: DocumentDetail;
  onAccessLost(): void;
}

function describeLock(
  { lockedTo, folderId }: DocumentDetail,
  cabinet: Cabinet | undefined,
): string {
  if (lockedTo)
    return lockedTo.length === 1 ? 'Only you' : formatCount(lockedTo.length, 'person', 'people');
  const lockedContainer = findLockedContainer(cabinet, folderId);
  return lockedContainer ? `On its ${lockedContainer}` : 'None';
}

export function DocumentAccessCard({
  document,
  onAccessLost,
}: DocumentAccessCardProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const isOwner = useMember().role === 'owner';
  const { data: cabinet } = useCabinet();
  const [openSheet, setOpenSheet] = useState<AccessSheetName | null>(null);
  const isFiled = document.folderId !== null;
  if (!isOwner && !isFiled) return null;

  return (
    <Card style={styles.card}>
      {isOwner && (
        <>
          <DetailRow label="Who can see this?" onPress={() => setOpenSheet('visibility')} />
          <DetailRow
            label="Lock"
            value={describeLock(document, cabinet)}
            onPress={() => setOpenSheet('lock')}
          />
          <AccessSheets
            item={toLockableDocument(document)}
            openSheet={openSheet}
            onClose={() => setOpenSheet(null)}
          />
        </>
      )}
      {isFiled && (
        <View style={styles.switchRow}>
          <SensitiveSwitch document={document} onAccessLost={onAccessLost} />
        </View>
      )}
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.sm },
  switchRow: { paddingVertical: spacing.sm },
}));
