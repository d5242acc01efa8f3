import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Button, IconButton } from '../common';

interface MonthHeaderProps {
  title: string;
  /** The number of months after the current one. */
  monthOffset: number;
  onChange(monthOffset: number): void;
}

export function MonthHeader({ title, monthOffset, onChange }: MonthHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="heading"
        style={styles.title}
      >
        {title}
      </AppText>
      {monthOffset !== 0 && (
        <Button compact variant="text" label="Today" onPress={() => onChange(0)} />
      )}
      <IconButton
        icon="chevron-left"
        label="Previous month"
        color="primary"
        onPress={() => onChange(monthOffset - 1)}
      />
      <IconButton
        icon="chevron-right"
        label="Next month"
        color="primary"
        onPress={() => onChange(monthOffset + 1)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.ms },
  title: { flex: 1 },
}));
