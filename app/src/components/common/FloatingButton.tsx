import type { ReactElement } from 'react';
import { spacing } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.3;

interface FloatingButtonProps extends Required<Action> {
  /** The bottom safe-area inset, on screens without a tab bar. */
  bottomInset?: number;
}

export function FloatingButton({
  icon,
  label,
  bottomInset = 0,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.button, { bottom: spacing.md + bottomInset }]}
    >
      <Icon name={icon} color="onPrimary" />
      <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    position: 'absolute',
    right: spacing.md,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    outlineOffset: spacing.xxs,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
