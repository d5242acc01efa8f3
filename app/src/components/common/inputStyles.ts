import { defineStyles } from '../../hooks/useStyles';

export const createInputStyles = defineStyles(({ colors, radii, sizes, spacing, typography }) => ({
  container: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  withTrailingButton: { paddingRight: sizes.touchTarget },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  trailingButton: { position: 'absolute', right: 0 },
}));
