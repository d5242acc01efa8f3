import { exportDateRangeSchema, type ExportDateRange } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { getYearRange } from '../../utils/dates';
import { Chip, DateField } from '../common';

const MIN_FIELD_WIDTH = 220;
const DATE_FIELDS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

interface ExportDateFieldsProps {
  label: string;
  range: ExportDateRange;
  onChange(range: ExportDateRange): void;
}

export function ExportDateFields({ label, range, onChange }: ExportDateFieldsProps): ReactElement {
  const styles = useStyles(createStyles);
  const currentYear = Number(useToday().slice(0, 4));
  const [isCustom, setIsCustom] = useState(false);
  const issues = exportDateRangeSchema.safeParse(range).error?.issues;
  const presets: { label: string; range: ExportDateRange }[] = [
    { label: 'Any date', range: {} },
    { label: 'This year', range: getYearRange(currentYear) },
    { label: 'Last year', range: getYearRange(currentYear - 1) },
  ];

  function selectPreset(presetRange: ExportDateRange): void {
    setIsCustom(false);
    onChange(presetRange);
  }

  return (
    <>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={!isCustom && preset.range.from === range.from}
            onPress={() => selectPreset(preset.range)}
          />
        ))}
        <Chip label="Choose dates" selected={isCustom} onPress={() => setIsCustom(true)} />
      </View>
      {isCustom && (
        <View style={styles.row}>
          {DATE_FIELDS.map((field) => (
            <View key={field.name} style={styles.field}>
              <DateField
                label={field.label}
                direction="past"
                value={range[field.name] ?? null}
                error={issues?.find(({ path }) => path[0] === field.name)?.message}
                onChange={(date) => onChange({ ...range, [field.name]: date ?? undefined })}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH },
}));
