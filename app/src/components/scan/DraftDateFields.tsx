import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { DraftFields } from '../../services/scan/draft';
import { DateField } from '../common';

const DATE_FIELDS = [
  { name: 'dueDate', label: 'Due date (optional)' },
  { name: 'expiryDate', label: 'Expiry date (optional)' },
] as const;

export function DraftDateFields({ control }: { control: Control<DraftFields> }): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {DATE_FIELDS.map(({ name, label }) => (
        <View key={name} style={styles.column}>
          <Controller
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateField
                label={label}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
  column: { flexGrow: 1, flexBasis: 150 },
}));
