import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Notice } from '../../../components/common';
import { defineStyles, useStyles } from '../../../hooks/useStyles';

interface ScannerLayoutProps extends PropsWithChildren {
  header: ReactNode;
  hint: string | null;
  /** Replaces `hint`. */
  errorMessage: string | null;
  controls: ReactNode;
}

/** The layout of both scanner steps. Its fixed footer keeps the image in the same position. */
export function ScannerLayout({
  header,
  hint,
  errorMessage,
  controls,
  children,
}: ScannerLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {header}
      <View style={styles.image}>{children}</View>
      <View style={styles.footer}>
        {errorMessage ? (
          <Notice tone="error" message={errorMessage} />
        ) : (
          <AppText variant="chip" color="textSecondary" align="center">
            {hint}
          </AppText>
        )}
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  image: { flex: 1 },
  footer: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  controls: { justifyContent: 'center', minHeight: sizes.thumbnail },
}));
