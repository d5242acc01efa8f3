import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { findSkippableFile, type UploadJob } from '../../services/uploads/uploadJob';
import { AppText, Card } from '../common';
import { describeFiles } from './describeFiles';
import { FailedUploadActions } from './FailedUploadActions';
import { FilePreview } from './FilePreview';
import { getUploadName } from './getUploadName';
import { UploadStatus } from './UploadStatus';

/** Names the refused file, if the job has several. */
function describeFailure(job: UploadJob): string {
  const message = job.failure?.message ?? '';
  const file = findSkippableFile(job);
  if (!file) return message;
  const fileLabel = file.name ?? `Page ${job.files.indexOf(file) + 1}`;
  return `${fileLabel}: ${message}`;
}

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

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.summary}>
        {firstFile && <FilePreview file={firstFile} style={styles.thumbnail} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {getUploadName(job.fields, timeZone)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {job.operation === 'append' ? `Adding ${contents}` : contents}
          </AppText>
          <View style={styles.status}>
            {hasFailed ? (
              <AppText role="alert" variant="small" color="error">
                Upload failed. {describeFailure(job)}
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
