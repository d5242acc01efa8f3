import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Card, Icon, Notice, OptionRow, SectionHeading } from '../common';

export interface Choice<Value> {
  value: Value;
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

interface ChoiceCardsProps<Value> {
  title: string;
  choices: Choice<Value>[];
  selectedValue: Value | undefined;
  error?: string;
  onSelect(value: Value): void;
}

/** A radio group of stacked cards. */
export function ChoiceCards<Value extends string>({
  title,
  choices,
  selectedValue,
  error,
  onSelect,
}: ChoiceCardsProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.stack}>
      <SectionHeading title={title} />
      {error && <Notice tone="error" message={error} />}
      <View role="radiogroup" aria-label={title} style={styles.stack}>
        {choices.map(({ value, ...rowProps }) => (
          <Card key={value} style={[styles.card, value === selectedValue && styles.selectedCard]}>
            <OptionRow
              {...rowProps}
              selected={value === selectedValue}
              trailing={
                value !== selectedValue && <Icon name="radiobox-blank" color="inputOutline" />
              }
              onPress={() => onSelect(value)}
            />
          </Card>
        ))}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing, tints }) => ({
  stack: { gap: spacing.sm },
  card: { padding: spacing.xs },
  selectedCard: { borderColor: colors.primary, backgroundColor: tints.primary },
}));
