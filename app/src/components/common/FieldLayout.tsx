import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';

export interface FieldLayoutProps {
  label: string;
  /** Shown at the end of the label's row. */
  labelAccessory?: ReactNode;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string;
}

/** Lays out a visible label and message around an input, which carries its own accessible name. */
export function FieldLayout({
  label,
  labelAccessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldLayoutProps>): ReactElement {
  const styles = useStyles(createStyles);

  useEffect(() => {
    // React Native ignores `aria-live` on iOS.
    if (Platform.OS === 'ios' && error) {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
    }
  }, [error]);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="label" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
}));
