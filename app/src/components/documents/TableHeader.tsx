import type { DocumentSortField } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useListSort } from '../../hooks/useListSort';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon, Touchable } from '../common';
import type { TableLayout } from './listLayout';
import { describeSort, getInitialSort, reverseSort, SORT_FIELDS } from './sortOptions';

function ColumnHeading({
  field,
  width,
}: {
  field: DocumentSortField;
  width: number;
}): ReactElement {
  const styles = useStyles(createStyles);
  const [currentSort, setSort] = useListSort();
  const { heading } = SORT_FIELDS[field];
  const isSorted = currentSort.sort === field;

  return (
    <Touchable
      onPress={() => setSort(isSorted ? reverseSort(currentSort) : getInitialSort(field))}
      style={[styles.heading, { width }]}
    >
      <AppText variant="label" color={isSorted ? 'primary' : 'textSecondary'}>
        {heading}
      </AppText>
      {isSorted && (
        <Icon
          name={currentSort.order === 'asc' ? 'arrow-up' : 'arrow-down'}
          size={16}
          color="primary"
          label={describeSort(currentSort)}
        />
      )}
    </Touchable>
  );
}

export function TableHeader({ layout }: { layout: TableLayout }): ReactElement {
  const styles = useStyles(createStyles);
  const { nameWidth, columns } = layout;
  return (
    <View style={styles.header}>
      {columns.length > 0 && (
        <View role="group" aria-label="Order by column" style={styles.headings}>
          <ColumnHeading field="name" width={nameWidth} />
          {columns.map(({ field, width }) => (
            <ColumnHeading key={field} field={field} width={width} />
          ))}
        </View>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  headings: {
    flexDirection: 'row',
    overflow: 'hidden',
    paddingLeft: spacing.md + sizes.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
}));
