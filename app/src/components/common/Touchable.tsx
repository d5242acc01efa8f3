import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  ref?: Ref<View>;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point target with hover, pressed, focus and disabled states. */
export function Touchable({ children, style, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isHovered, setIsHovered] = useState(false);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onHoverIn={(event) => {
        setIsHovered(true);
        pressableProps.onHoverIn?.(event);
      }}
      onHoverOut={(event) => {
        setIsHovered(false);
        pressableProps.onHoverOut?.(event);
      }}
      style={[styles.target, pressableProps.disabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && !pressableProps.disabled && (
            <View
              style={[
                styles.overlay,
                pressed && styles.pressedOverlay,
                { borderRadius: StyleSheet.flatten(style)?.borderRadius },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const createStyles = defineStyles(({ colors, sizes }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // The platform draws the outline, and only for keyboard focus.
    outlineColor: colors.primary,
  },
  disabled: { opacity: 0.5 },
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.hoverOverlay,
  },
  pressedOverlay: { backgroundColor: colors.pressedOverlay },
}));
