import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { AppText, Touchable } from '../common';
import { AccessIcons } from './AccessIcons';
import { describeDocument, describeProtection } from './describeDocument';
import { DocumentBadges } from './DocumentBadges';
import { DocumentThumbnail } from './DocumentThumbnail';
import type { ItemViewProps } from './itemProps';
import type { TableLayout } from './listLayout';
import { TableCell } from './TableCell';

/** Values whose column does not fit are shown below the name instead. */
export function TableRow({
  layout,
  document,
  lockedContainer,
  isOpen,
  isChecked,
  checkbox,
  buttonProps,
  onPress,
}: ItemViewProps & { layout: TableLayout }): ReactElement {
  const styles = useStyles(createStyles);
  const today = useToday();
  const { nameWidth, columns } = layout;
  const hasDeadlineColumns = columns.some(({ field }) => field === 'dueDate');
  const details = columns.length === 0 ? describeDocument(document) : describeProtection(document);

  return (
    <View style={[styles.row, (isOpen || isChecked) && styles.highlightedRow]}>
      {isOpen && <View style={styles.openIndicator} />}
      {checkbox}
      <Touchable {...buttonProps} aria-current={isOpen} onPress={onPress} style={styles.button}>
        <View style={[styles.nameCell, { width: nameWidth }]}>
          <DocumentThumbnail document={document} style={styles.thumbnail} />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={2}>
              {document.name}
            </AppText>
            {details !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {details}
              </AppText>
            )}
            <DocumentBadges document={document} showsDeadlines={!hasDeadlineColumns} />
          </View>
          <AccessIcons document={document} lockedContainer={lockedContainer} />
        </View>
        {columns.map((column) => (
          <TableCell key={column.field} document={document} column={column} today={today} />
        ))}
      </Touchable>
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing, tints }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  highlightedRow: { backgroundColor: tints.primary },
  openIndicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.primary,
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radii.sm },
  nameCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.sm },
  thumbnail: { width: 32, height: 40 },
  text: { flex: 1 },
}));
