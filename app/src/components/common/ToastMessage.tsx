import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfigParams } from 'react-native-toast-message';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { useHeaderType } from '../../hooks/useHeaderType';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { ToastProps, ToastType } from '../../utils/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { getToastBounds } from './toastBounds';
import { Touchable } from './Touchable';

interface ToastMessageProps extends ToastConfigParams<ToastProps> {
  tone: ToastType;
  icon: IconName;
}

export function ToastMessage({
  tone,
  icon,
  text1: message = '',
  props: { action, isDismissible },
  hide,
}: ToastMessageProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const headerType = useHeaderType();

  const isError = tone === 'error';
  const buttonCount = [action, isDismissible].filter(Boolean).length;
  const { left, top, width } = getToastBounds({
    message,
    buttonCount,
    headerType,
    windowWidth,
    fontScale,
  });
  const backgroundColor = isError ? colors.error : colors.text;

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        { marginLeft: insets.left + left, marginTop: top, width, backgroundColor },
        !action && styles.nonInteractive,
      ]}
    >
      {!action && <Icon name={icon} size={20} color="onPrimary" />}
      <AppText variant="chip" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={[styles.button, styles.action]}>
          <AppText variant="label" color="onPrimary" align="center" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {isDismissible && (
        <IconButton
          icon="close"
          label="Dismiss"
          color="onPrimary"
          style={styles.button}
          onPress={() => hide()}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: sizes.headerHeight - 2 * spacing.xs,
    paddingLeft: spacing.ms,
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
  nonInteractive: { gap: spacing.sm, paddingRight: spacing.ms, pointerEvents: 'none' },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.xs },
  button: { outlineColor: colors.onPrimary, outlineOffset: -spacing.xs },
  action: { justifyContent: 'center', paddingHorizontal: spacing.ms, borderRadius: radii.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
