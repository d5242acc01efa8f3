import type { ExportSummary } from '@drawerful/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount, joinDetails } from '../../utils/format';
import { EmptyState, ErrorState, IconTile, Notice, OptionsSkeleton, RowText } from '../common';

interface ContentRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

function ContentRow({ icon, tone, title, description }: ContentRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <RowText title={title} subtitle={description} />
    </View>
  );
}

export function ExportContents({
  preview,
}: {
  preview: UseQueryResult<ExportSummary>;
}): ReactElement {
  const { data: summary, error, refetch } = preview;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!summary) return <OptionsSkeleton label="Counting papers" />;
  if (summary.documentCount === 0) {
    return (
      <EmptyState
        icon="file-document-outline"
        title="No papers to export"
        hint="Choose other papers or other dates."
      />
    );
  }

  return (
    <>
      <View aria-live="polite">
        <ContentRow
          icon="file-pdf-box"
          tone="primary"
          title={joinDetails([
            formatCount(summary.documentCount, 'paper'),
            formatCount(summary.pageCount, 'page'),
          ])}
          description="One PDF each, by drawer and folder"
        />
      </View>
      <ContentRow
        icon="file-document"
        tone="success"
        title="index.csv"
        description="A list of the papers, for Excel"
      />
      <ContentRow
        icon="history"
        tone="purple"
        title="history.csv"
        description="Who did what to each, and when"
      />
      {summary.sensitiveCount > 0 && (
        <Notice
          tone="warning"
          icon="shield-lock"
          message={`Includes ${formatCount(summary.sensitiveCount, 'sensitive paper')}. Anyone who gets the ZIP can open it.`}
        />
      )}
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
}));
