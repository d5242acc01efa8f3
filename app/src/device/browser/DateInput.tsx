import { useState, type CSSProperties, type ReactElement } from 'react';
import { AppText } from '../../components/common';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { formatCalendarDate } from '../../utils/dates';
import type { DateInputProps } from '../components';

/** The browser's date input. Its day and month order varies, so the date is repeated in words. */
export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const style = useStyles(createStyle);
  // The browser reports an incomplete or impossible date as an empty value.
  const [hasBadInput, setHasBadInput] = useState(false);
  const isInvalid = hasBadInput && value === null;

  return (
    <>
      <input
        type="date"
        aria-label={label}
        aria-invalid={isInvalid}
        // Without `max`, Chromium accepts a six-digit year.
        max="9999-12-31"
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        onBlur={(event) => setHasBadInput(event.target.validity.badInput)}
        style={style}
      />
      {value !== null && (
        <AppText variant="small" color="textSecondary">
          {formatCalendarDate(value)}
        </AppText>
      )}
      {isInvalid && (
        <AppText role="alert" variant="small" color="error">
          Enter a full, real date, or it won't be saved.
        </AppText>
      )}
    </>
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
