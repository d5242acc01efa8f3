import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon } from '../common';

/** Frames the window during a drag. It covers nothing, because folders are drop targets too. */
export function DropHint({ folderId }: { folderId: string | null }): ReactElement {
  const styles = useStyles(createStyles);
  const folder = useFilingFolder(folderId);
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View role="status" style={styles.label}>
        <Icon name="cloud-upload" color="onPrimary" />
        <AppText variant="bodyStrong" color="onPrimary" style={styles.text}>
          Drop files to add them to {folder?.name ?? 'the Filing Basket'}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xl,
    borderWidth: spacing.xs,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  text: { flexShrink: 1, minWidth: 0 },
}));
