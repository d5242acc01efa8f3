import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListView } from '../../hooks/useListView';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Card } from './Card';

/** A list view's items, `ContainerCard`s, a sheet's `OptionRow`s, or a document's page. */
export type SkeletonShape = ListView | 'containers' | 'options' | 'page';

export const SKELETON_OPTION_HEIGHT = 56;

export function SkeletonItem({ shape }: { shape: SkeletonShape }): ReactElement {
  const styles = useStyles(createStyles);
  const textLines = (
    <View style={styles.textLines}>
      <View style={[styles.block, styles.title]} />
      <View style={[styles.block, styles.subtitle]} />
    </View>
  );

  if (shape === 'grid' || shape === 'page') {
    return (
      <Card style={styles[shape]}>
        <View style={styles.row}>{textLines}</View>
        <View style={[styles.block, styles.preview]} />
      </Card>
    );
  }

  const Container = shape === 'rows' || shape === 'containers' ? Card : View;
  return (
    <Container style={[styles.row, styles[shape]]}>
      <View style={[styles.block, styles[`${shape}Tile`]]} />
      {textLines}
    </Container>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing, tints }) => ({
  block: { borderRadius: radii.sm, backgroundColor: tints.neutral },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  textLines: { flex: 1, gap: spacing.ms, maxWidth: sizes.formWidth },
  title: { width: '68%', height: 14, backgroundColor: colors.border },
  subtitle: { width: '40%', height: 10 },
  preview: { flex: 1 },

  rows: { marginBottom: spacing.sm, padding: spacing.ms },
  rowsTile: { width: 40, height: 46, borderRadius: radii.md },
  containers: { gap: spacing.md, margin: spacing.ms / 2 },
  containersTile: { width: 48, height: 48, borderRadius: radii.lg },
  options: { height: SKELETON_OPTION_HEIGHT, paddingHorizontal: spacing.ms },
  optionsTile: { width: 36, height: 36, borderRadius: radii.round },
  table: {
    padding: spacing.sm,
    paddingLeft: spacing.md + sizes.touchTarget + spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  tableTile: { width: 32, height: 40 },
  grid: {
    flexDirection: 'column-reverse',
    gap: spacing.ms,
    height: 252,
    margin: spacing.xs,
    padding: spacing.sm,
  },
  page: {
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    height: 460,
    padding: spacing.lg,
  },
}));
