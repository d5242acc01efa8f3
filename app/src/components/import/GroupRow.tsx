import type { Cabinet } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import {
  listIncludedFiles,
  listNewFiles,
  type ImportGroup,
} from '../../services/import/importPlan';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText, Badge, Card, Icon, Touchable } from '../common';
import { SensitiveBadge } from '../locks/SensitiveBadge';
import { describeDestination } from './describeDestination';

interface GroupRowProps {
  group: ImportGroup;
  cabinet: Cabinet;
  duplicateUris: ReadonlySet<string>;
  onChange(group: ImportGroup): void;
  onPress(): void;
}

export function getGroupTitle({ path }: ImportGroup): string {
  return path === '' ? 'Loose files' : path;
}

export function GroupRow({
  group,
  cabinet,
  duplicateUris,
  onChange,
  onPress,
}: GroupRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { label, creationLabel, isSensitiveFolder } = describeDestination(
    group.destination,
    cabinet,
  );
  const includedFiles = listIncludedFiles(group);
  const newFiles = listNewFiles(group, duplicateUris);
  const duplicateCount = includedFiles.length - newFiles.length;
  const isIncluded = includedFiles.length > 0;
  const isSensitive = group.sensitive || isSensitiveFolder;
  const markedCount = group.marksSensitiveNames
    ? newFiles.filter(({ hasSensitiveName }) => hasSensitiveName).length
    : 0;

  function toggleInclusion(): void {
    onChange({
      ...group,
      files: group.files.map((file) => ({ ...file, isIncluded: !isIncluded })),
    });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={`Import ${getGroupTitle(group)}`}
        onPress={toggleInclusion}
        style={styles.checkbox}
      >
        <Icon
          name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isIncluded ? 'primary' : 'textSecondary'}
        />
      </Touchable>
      <Touchable onPress={() => onPress()} style={styles.main}>
        <View style={styles.content}>
          <View style={styles.text}>
            <AppText variant="caption" color="textSecondary">
              {getGroupTitle(group)} ·{' '}
              {formatCount(isIncluded ? includedFiles.length : group.files.length, 'file')}
            </AppText>
            <View style={styles.destination}>
              <Icon name={isIncluded ? 'arrow-right' : 'close'} size={16} color="textSecondary" />
              <AppText
                variant="bodyStrong"
                color={isIncluded ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {isIncluded ? label : 'Left out'}
              </AppText>
            </View>
          </View>
          {isIncluded && (
            <View style={styles.badges}>
              {duplicateCount > 0 && (
                <Badge label={`${formatNumber(duplicateCount)} already there`} tone="neutral" />
              )}
              {isSensitive && <SensitiveBadge />}
              {!isSensitive && markedCount > 0 && (
                <Badge
                  label={`${formatNumber(markedCount)} sensitive`}
                  icon="shield-lock"
                  tone="warning"
                />
              )}
              {creationLabel && <Badge label={creationLabel} tone="primary" />}
            </View>
          )}
        </View>
        <Icon name="pencil" size={18} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing }) => ({
  card: { flexDirection: 'row', padding: 0 },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget + spacing.xs,
    borderRadius: radii.lg,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    paddingLeft: spacing.xs,
    borderRadius: radii.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: spacing.xxs },
  destination: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1, minWidth: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
}));
