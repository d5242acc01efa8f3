import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { FormTextField } from '../common';

interface InviteCodeFieldProps {
  control: Control<{ code: string }>;
  onSubmit(): void;
}

export function InviteCodeField({ control, onSubmit }: InviteCodeFieldProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <FormTextField
      control={control}
      name="code"
      label="Invite code"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      style={styles.input}
    />
  );
}

const createStyles = defineStyles(({ spacing, typography }) => ({
  input: {
    fontSize: typography.headline.fontSize,
    fontWeight: typography.headline.fontWeight,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
}));
