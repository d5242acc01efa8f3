import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useIsCopying } from '../../hooks/useImportRecords';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ImportProgress } from '../../services/import/importProgress';
import type { ImportRecord } from '../../services/import/importRecord';
import { formatDateTime } from '../../utils/dates';
import { formatCount, formatNumber, joinDetails } from '../../utils/format';
import { AppText, Card, IconButton, IconTile, Notice } from '../common';
import { PendingUploadRow } from '../uploads/PendingUploadRow';
import { ImportProgressBar } from './ImportProgressBar';
import { IncrementalList } from './IncrementalList';
import { SkippedFiles } from './SkippedFiles';

const FAILED_ROW_PAGE_SIZE = 5;

interface ImportSummaryProps {
  record: ImportRecord;
  progress: ImportProgress;
  onDismiss(): void;
}

export function ImportSummary({ record, progress, onDismiss }: ImportSummaryProps): ReactElement {
  const styles = useStyles(createStyles);
  const { timeZone } = useMember();
  const { name, remainingCount, queuedCount, skippedFiles } = record;
  const { sentCount, pendingCount, failedJobs } = progress;
  const isCopying = useIsCopying(record.id) && remainingCount > 0;
  const isActive = isCopying || pendingCount > 0;
  const isInterrupted = !isCopying && remainingCount > 0;

  function renderStatusIcon(): ReactElement {
    if (isInterrupted || failedJobs.length > 0) return <IconTile icon="alert" tone="warning" />;
    if (isActive) return <IconTile icon="cloud-upload" />;
    return <IconTile icon="check-circle" tone={sentCount > 0 ? 'success' : 'neutral'} />;
  }

  return (
    <Card role="group" aria-label={`Import of ${name}`} style={styles.card}>
      <View style={styles.heading}>
        {renderStatusIcon()}
        <View style={styles.title}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(record.startedAt, timeZone)}
          </AppText>
        </View>
        {!isActive && <IconButton icon="close" label="Dismiss this summary" onPress={onDismiss} />}
      </View>
      {isActive ? (
        <ImportProgressBar
          sentCount={sentCount}
          totalCount={queuedCount + (isCopying ? remainingCount : 0)}
          uncopiedCount={isCopying ? remainingCount : 0}
        />
      ) : (
        <AppText role="status" variant="label">
          {joinDetails([
            `${formatCount(sentCount, 'file')} imported`,
            skippedFiles.length > 0 && `${formatNumber(skippedFiles.length)} skipped`,
            failedJobs.length > 0 && `${formatNumber(failedJobs.length)} failed`,
          ])}
        </AppText>
      )}
      {isInterrupted && (
        <Notice
          tone="warning"
          message={`This import stopped with ${formatCount(remainingCount, 'file')} to go. Add the same files again, and the ones already there will be skipped.`}
        />
      )}
      {failedJobs.length > 0 && (
        <IncrementalList
          role="list"
          aria-label="Files that failed"
          items={failedJobs}
          pageSize={FAILED_ROW_PAGE_SIZE}
          renderItem={(job) => <PendingUploadRow key={job.localId} job={job} />}
        />
      )}
      {skippedFiles.length > 0 && <SkippedFiles title="Skipped" files={skippedFiles} />}
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flex: 1, gap: spacing.xxs },
}));
