import type { ReactElement } from 'react';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';

/** The caption of a group of rows, such as one day's. */
export function ListHeading({ title }: { title: string }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  title: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
}));
