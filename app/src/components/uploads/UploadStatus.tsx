import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUploadQueue } from '../../context/UploadQueueContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { AppText, Badge } from '../common';

/** The progress of a job that has not failed, or the reason why it is waiting. */
export function UploadStatus({ job }: { job: UploadJob }): ReactElement {
  const styles = useStyles(createStyles);
  const queue = useUploadQueue();
  const isOnline = useIsOnline();
  const fraction = useSyncExternalStore(queue.subscribeToProgress, () =>
    queue.getProgress(job.localId),
  );

  if (!isOnline)
    return <Badge icon="cloud-off-outline" tone="warning" label="Waiting for connection" />;
  if (job.state === 'queued') {
    return job.failure ? (
      <Badge icon="refresh" tone="warning" label="Not sent yet. Trying again soon" />
    ) : (
      <Badge icon="clock-outline" tone="neutral" label="Waiting to send" />
    );
  }

  const percent = Math.round(100 * (fraction ?? job.sentFileCount / job.files.length));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sending"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="captionStrong" color="primary">
        {percent}%
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: spacing.xs, backgroundColor: colors.primary },
}));
