import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Card, SectionHeading } from '../common';

export function ExportSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View>
      <SectionHeading title={title} />
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
}));
