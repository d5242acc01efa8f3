import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { SkippedFile } from '../../services/import/importPlan';
import { SKIP_REASON_TEXT } from '../../services/import/importText';
import { formatCount } from '../../utils/format';
import { AppText, Icon, Touchable } from '../common';
import { IncrementalList } from './IncrementalList';

interface FileListProps {
  title: string;
  files: SkippedFile[];
}

function ReasonSection({ title, files }: FileListProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  if (files.length === 0) return null;

  return (
    <View style={styles.section}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="chip" style={styles.reason}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {formatCount(files.length, 'file')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.paths}>
          <IncrementalList
            items={files}
            renderItem={({ path }, index) => (
              <AppText key={index} variant="small" color="textSecondary">
                {path}
              </AppText>
            )}
          />
        </View>
      )}
    </View>
  );
}

/** The skipped files by reason. */
export const SkippedFiles = memo(function SkippedFiles({
  title,
  files,
}: FileListProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View>
      <AppText variant="captionStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {Object.entries(SKIP_REASON_TEXT).map(([reason, text]) => (
        <ReasonSection
          key={reason}
          title={text.title}
          files={files.filter((file) => file.reason === reason)}
        />
      ))}
    </View>
  );
});

const createStyles = defineStyles(({ colors, spacing }) => ({
  title: { marginBottom: spacing.sm },
  section: { borderTopWidth: 1, borderTopColor: colors.border },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reason: { flex: 1 },
  paths: { paddingBottom: spacing.ms },
}));
