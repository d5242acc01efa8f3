import type { DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useCabinet } from '../../hooks/useCabinet';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Badge } from '../common';
import { findLockedContainer } from '../locks/lockableItem';
import { SensitiveBadge } from '../locks/SensitiveBadge';

interface AccessBadgesProps {
  document: DocumentDetail;
  style?: StyleProp<ViewStyle>;
}

export function AccessBadges({ document, style }: AccessBadgesProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const { data: cabinet } = useCabinet();
  const lockedContainer = findLockedContainer(cabinet, document.folderId);
  const inheritedLockLabel = lockedContainer && `Locked ${lockedContainer}`;
  const lockLabel = document.lockedTo ? 'Locked' : inheritedLockLabel;
  if (!lockLabel && !document.sensitive) return null;

  return (
    <View style={[styles.row, style]}>
      {lockLabel !== undefined && <Badge label={lockLabel} icon="lock" tone="neutral" />}
      {document.sensitive && <SensitiveBadge />}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
