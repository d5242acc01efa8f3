import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { spacing } from '../../constants/theme';
import { useIsMotionReduced } from '../../context/MotionContext';
import { NO_TOAST_ANIMATION, restoreActiveToast } from '../../utils/toast';
import { ToastMessage } from './ToastMessage';

// The library only moves a hidden toast off screen, where its action would remain focusable.
const TOAST_CONFIG: ToastConfig = {
  success: (params) =>
    params.isVisible && <ToastMessage {...params} tone="success" icon="check-circle" />,
  info: (params) => params.isVisible && <ToastMessage {...params} tone="info" icon="information" />,
  error: (params) =>
    params.isVisible && <ToastMessage {...params} tone="error" icon="alert-circle" />,
};

interface ToastHostProps {
  /** Shows a toast from before this host mounted. For a host that covers all others, or the first. */
  adoptsActiveToast?: boolean;
}

/** Renders toasts in the header's row. The app mounts one host, and each open modal another. */
export function ToastHost({ adoptsActiveToast }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => {
    if (adoptsActiveToast) restoreActiveToast();
    return restoreActiveToast;
  }, [adoptsActiveToast]);
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
      animationConfig={isMotionReduced ? NO_TOAST_ANIMATION : undefined}
    />
  );
}
