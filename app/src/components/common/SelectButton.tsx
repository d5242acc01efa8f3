import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  leading?: ReactNode;
  invalid?: boolean;
  onPress(): void;
  ref?: Ref<View>;
}

/** A form input that shows the selected option and opens a picker. */
export function SelectButton({
  label,
  value,
  placeholder,
  leading,
  invalid,
  onPress,
  ref,
}: SelectButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const text = value ?? placeholder;
  return (
    <Touchable
      ref={ref}
      aria-label={`${label}: ${text}`}
      style={[styles.input, invalid && styles.invalid]}
      onPress={() => onPress()}
    >
      {leading}
      <AppText color={value ? 'text' : 'textSecondary'} style={styles.value}>
        {text}
      </AppText>
      <Icon name="chevron-down" color="textSecondary" />
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
}));
