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
  isInTable = false,
}: {
  job: UploadJob;
  isInTable?: boolean;
}): ReactElement {
  const styles = useStyles(createStyles);
  const { timeZone } = useMember();
  const [firstFile] = job.files;
  const hasFailed = job.state === 'failed';
  const contents = describeFiles(job.files);
  const Container = isInTable ? View : Card;

  return (
    <Container role="listitem" style={isInTable ? styles.tableRow : styles.card}>
      <View style={styles.summary}>
        {firstFile && (
          <FilePreview
            file={firstFile}
            style={isInTable ? styles.tableThumbnail : styles.thumbnail}
          />
        )}
        <View style={styles.text}>
          <AppText variant={isInTable ? 'label' : 'bodyStrong'} numberOfLines={2}>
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
    </Container>
  );
});

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  card: { gap: spacing.ms, padding: spacing.ms },
  tableRow: {
    gap: spacing.ms,
    padding: spacing.sm,
    // Aligns the thumbnail with those of `TableRow`, which follow a checkbox.
    paddingLeft: spacing.md + sizes.touchTarget + spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: { flexDirection: 'row', gap: spacing.ms },
  thumbnail: { width: 40, height: 50, borderRadius: radii.sm },
  tableThumbnail: { width: 32, height: 40, borderRadius: radii.sm },
  text: { flex: 1, gap: spacing.xxs },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
}));
