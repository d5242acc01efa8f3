import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePendingUploads, type UploadFilter } from '../../hooks/usePendingUploads';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { AppText, SectionHeading } from '../common';
import { PendingUploadRow } from './PendingUploadRow';

/** The rows are not virtualized, and the queue can hold thousands of jobs. */
const MAX_VISIBLE_ROWS = 20;

interface PendingUploadsProps extends UploadFilter {
  title?: string;
  /** Renders full-width table rows instead of cards. */
  isInTable?: boolean;
}

/** The unsent papers that match the filter, failed ones first. */
export function PendingUploads({
  title,
  isInTable = false,
  ...filter
}: PendingUploadsProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const jobs = usePendingUploads(filter);
  if (jobs.length === 0) return null;

  const visibleJobs = [
    ...jobs.filter(({ state }) => state === 'failed'),
    ...jobs.filter(({ state }) => state !== 'failed'),
  ].slice(0, MAX_VISIBLE_ROWS);
  const hiddenCount = jobs.length - visibleJobs.length;

  return (
    <View style={!isInTable && styles.container}>
      {title !== undefined && <SectionHeading title={title} />}
      <View role="list" aria-label="Papers not yet sent" style={!isInTable && styles.list}>
        {visibleJobs.map((job) => (
          <PendingUploadRow key={job.localId} job={job} isInTable={isInTable} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <AppText
          variant="small"
          color="textSecondary"
          align="center"
          style={isInTable && styles.tableFooter}
        >
          {formatNumber(hiddenCount)} more not yet sent
        </AppText>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { gap: spacing.sm, marginBottom: spacing.sm },
  tableFooter: { paddingVertical: spacing.sm },
  list: { gap: spacing.sm },
}));
