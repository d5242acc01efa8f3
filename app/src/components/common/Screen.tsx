import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
  /** Puts the children in a padded, keyboard-aware scroll view of limited width. */
  scroll?: boolean;
  /** Uses the background of settings groups. */
  grouped?: boolean;
}

export function Screen({ header, footer, scroll, grouped, children }: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // The sidebar contains the left inset. A wide screen without a sidebar centers its content.
  const paddingLeft = useLayout().isWide ? 0 : insets.left;
  const { KeyboardAwareScrollView } = useDevice().components;

  return (
    <View
      style={[
        styles.screen,
        grouped && styles.grouped,
        { paddingLeft, paddingRight: insets.right },
      ]}
    >
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.body, { marginTop: header ? 0 : insets.top }]}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const createStyles = defineStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  grouped: { backgroundColor: colors.grouped },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.contentWidth,
    padding: spacing.md,
  },
}));
