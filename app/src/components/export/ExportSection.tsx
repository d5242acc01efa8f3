import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { SectionHeading } from '../common';

export function ExportSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
