import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';

interface SectionHeadingProps {
  title: string;
  action?: Action;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} compact variant="text" style={styles.action} />}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%', paddingVertical: spacing.xs },
  // Aligns the button's label, not its padding, with the edge of the cards below.
  action: { marginRight: -spacing.ms },
}));
