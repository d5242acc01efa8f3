import type { CSSProperties, ReactElement } from 'react';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import type { DateInputProps } from '../components';

export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const style = useStyles(createStyle);
  return (
    <input
      type="date"
      aria-label={label}
      // Without `max`, Chromium accepts a six-digit year.
      max="9999-12-31"
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={style}
    />
  );
}

const createStyle = (theme: Theme): CSSProperties => ({
  boxSizing: 'border-box',
  width: '100%',
  minHeight: theme.sizes.touchTarget,
  paddingInline: theme.spacing.ms,
  border: `1px solid ${theme.colors.inputOutline}`,
  borderRadius: theme.radii.md,
  outlineColor: theme.colors.primary,
  backgroundColor: theme.colors.card,
  color: theme.colors.text,
  colorScheme: theme.isDark ? 'dark' : 'light',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: theme.typography.body.fontSize,
});
