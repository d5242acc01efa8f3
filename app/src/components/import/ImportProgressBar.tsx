import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../common';

interface ImportProgressBarProps {
  sentCount: number;
  totalCount: number;
  /** Files that are not yet in the queue, and so would not survive a reload. */
  uncopiedCount: number;
}

export function ImportProgressBar({
  sentCount,
  totalCount,
  uncopiedCount,
}: ImportProgressBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();

  function getHint(): string {
    if (uncopiedCount > 0)
      return `Keep this page open: still reading ${formatCount(uncopiedCount, 'file')}.`;
    if (!isOnline) return 'Waiting for connection';
    return 'You can keep working. If you close Drawerful, it picks up when you come back.';
  }

  return (
    <View style={styles.container}>
      <AppText variant="label">
        {formatNumber(sentCount)} of {formatCount(totalCount, 'file')} sent
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label="Files sent"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={sentCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * sentCount) / totalCount}%` }]} />
      </View>
      <AppText variant="small" color="textSecondary">
        {getHint()}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm },
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: spacing.sm, backgroundColor: colors.primary },
}));
