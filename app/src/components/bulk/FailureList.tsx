import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText, Button, Icon } from '../common';
import type { FailureGroup } from './failureGroups';

const COLLAPSED_ROW_COUNT = 5;

/** The documents that a bulk action skipped for one reason. */
export function FailureList({ reason, documents }: FailureGroup): ReactElement {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDocuments = isExpanded ? documents : documents.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <View style={styles.group}>
      <View>
        <AppText variant="bodyStrong">{formatCount(documents.length, 'paper')} left</AppText>
        <AppText variant="small" color="textSecondary">
          {reason}
        </AppText>
      </View>
      <View role="list" style={styles.list}>
        {shownDocuments.map(({ id, name }) => (
          <View key={id} role="listitem" style={styles.row}>
            <Icon name="file-document-outline" size={20} />
            <AppText variant="small" style={styles.name}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {documents.length > COLLAPSED_ROW_COUNT && (
        <Button
          compact
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${formatNumber(documents.length)}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  group: {
    gap: spacing.ms,
    padding: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
}));
