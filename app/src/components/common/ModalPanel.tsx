import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Easing, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../context/DeviceContext';
import { useIsMotionReduced } from '../../context/MotionContext';
import { useHasOpened } from '../../hooks/useHasOpened';
import { useModalRegistration } from '../../hooks/useModalSafeLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ToastHost } from './ToastHost';

const SLIDE_DISTANCE = 32;
const SLIDE_DURATION_MS = 200;

export interface ModalLifecycleProps {
  visible: boolean;
  /** Called once the modal is presented. Focus an input here. */
  onOpened?(): void;
  /** Called once the modal is dismissed. Until then, iOS cannot present another modal or picker. */
  onClosed?(): void;
}

interface ModalPanelProps extends ModalLifecycleProps, PropsWithChildren {
  label: string;
  position: 'bottom' | 'center';
  maxWidth: number;
  onRequestClose(): void;
}

/** The scrim and keyboard-avoiding panel under `Sheet` and `Dialog`. It mounts when first shown. */
export function ModalPanel(props: ModalPanelProps): ReactElement | null {
  return useHasOpened(props.visible) ? <MountedModalPanel {...props} /> : null;
}

function MountedModalPanel({
  visible,
  label,
  position,
  maxWidth,
  children,
  onRequestClose,
  onOpened,
  onClosed,
}: ModalPanelProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { KeyboardAvoidingView } = useDevice().components;
  const isMotionReduced = useIsMotionReduced();
  const slideOffset = useSlideOffset(visible && !isMotionReduced);
  const translateY = isMotionReduced ? 0 : slideOffset;
  const isAtBottom = position === 'bottom';
  useAndroidDismiss(visible, onClosed);
  useModalRegistration(visible);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={visible}
      onRequestClose={onRequestClose}
      onShow={onOpened}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView style={styles.scrim}>
        <View style={[styles.viewport, !isAtBottom && styles.centered, { marginTop: insets.top }]}>
          {/* The panel precedes the backdrop so that it takes the initial keyboard focus. */}
          <Animated.View
            tabIndex={-1}
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.panel,
              { maxWidth },
              isAtBottom && [
                styles.bottomPanel,
                { paddingBottom: insets.bottom, transform: [{ translateY }] },
              ],
            ]}
          >
            {children}
          </Animated.View>
          <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} style={styles.backdrop} />
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

function useSlideOffset(visible: boolean): Animated.Value {
  const { hasNativeAnimationDriver } = useDevice();
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    if (!visible) return;
    const animateTo = (toValue: number): void =>
      Animated.timing(offset, {
        toValue,
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: hasNativeAnimationDriver,
      }).start();
    animateTo(0);
    return () => animateTo(SLIDE_DISTANCE);
  }, [hasNativeAnimationDriver, offset, visible]);
  return offset;
}

/** Calls `onDismiss` on Android, where `Modal` has no dismiss event. */
function useAndroidDismiss(visible: boolean, onDismiss?: () => void): void {
  const wasVisibleRef = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !visible) onDismiss?.();
    wasVisibleRef.current = visible;
  }, [onDismiss, visible]);
}

const createStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingTop: spacing.xl },
  centered: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  backdrop: { position: 'absolute', inset: 0, cursor: 'auto' },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    borderRadius: radii.xl,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  bottomPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
