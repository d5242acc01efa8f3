import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { restoreActiveToast, type ToastProps, type ToastType } from '../../utils/toast';
import { Notice } from './Notice';

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} tone="success" />,
  info: (params) => <ToastMessage {...params} tone="info" />,
  error: (params) => <ToastMessage {...params} tone="error" />,
};

/** Renders toasts below the header. The app mounts one host, and each open modal mounts another. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => restoreActiveToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + sizes.headerHeight + spacing.sm} />;
}

interface ToastMessageProps extends ToastConfigParams<ToastProps> {
  tone: ToastType;
}

function ToastMessage({
  tone,
  text1,
  props: { action, isDismissible },
  isVisible,
  hide,
}: ToastMessageProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  // The library only moves a hidden toast off screen, where its action would remain focusable.
  if (!isVisible || !text1) return null;

  function runAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View style={[styles.container, !action && styles.nonInteractive]}>
      <Notice
        tone={tone}
        message={text1}
        action={action && { label: action.label, onPress: runAction }}
        onDismiss={isDismissible ? () => hide() : undefined}
        style={[styles.toast, { borderColor: colors[tone] }]}
      />
    </View>
  );
}

const createStyles = defineStyles(({ shadows }) => ({
  container: { maxWidth: '92%' },
  nonInteractive: { pointerEvents: 'none' },
  toast: { maxWidth: sizes.sheetWidth, borderWidth: 1, boxShadow: shadows.floating },
}));
