import { formatDefaultName } from '@drawerful/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { UploadJob } from '../../services/uploads/uploadJob';
import { AppText, Card } from '../common';
import { describeFiles } from './describeFiles';
import { FailedUploadActions } from './FailedUploadActions';
import { FilePreview } from './FilePreview';
import { UploadStatus } from './UploadStatus';

export const PendingUploadRow = memo(function PendingUploadRow({
  job,
}: {
  job: UploadJob;
}): ReactElement {
  const styles = useStyles(createStyles);
  const { timeZone } = useMember();
  const [firstFile] = job.files;
  const hasFailed = job.state === 'failed';
  const contents = describeFiles(job.files);
  const capturedAt = new Date(job.fields.capturedAt ?? Date.now());

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.summary}>
        {firstFile && <FilePreview file={firstFile} style={styles.thumbnail} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {job.fields.name?.trim() || formatDefaultName(capturedAt, timeZone)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {job.operation === 'append' ? `Adding ${contents}` : contents}
          </AppText>
          <View style={styles.status}>
            {hasFailed ? (
              <AppText role="alert" variant="small" color="error">
                Upload failed. {job.failure?.message}
              </AppText>
            ) : (
              <UploadStatus job={job} />
            )}
          </View>
        </View>
      </View>
      {hasFailed && <FailedUploadActions job={job} />}
    </Card>
  );
});

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.ms, padding: spacing.ms },
  summary: { flexDirection: 'row', gap: spacing.ms },
  thumbnail: { width: 40, height: 52 },
  text: { flex: 1, gap: spacing.xxs },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
}));
