import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../constants/icons';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_FONT_SCALE = 1.5;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Defaults to `center` on narrow screens that have `onBack`, otherwise to `left`. */
  align?: 'center' | 'left';
  backLabel?: string;
  backIcon?: IconName;
  actions?: ReactNode;
  /** Replaces the title and subtitle. */
  children?: ReactNode;
  onBack?(): void;
}

export function Header({
  title,
  subtitle,
  align,
  backLabel = 'Back',
  backIcon = 'arrow-left',
  actions,
  children,
  onBack,
}: HeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [actionsWidth, setActionsWidth] = useState(0);
  const textAlign = align ?? (onBack && !isWide ? 'center' : 'left');
  const isCentered = textAlign === 'center' && !children;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <View style={[styles.side, isCentered && [styles.centeringSide, { width: actionsWidth }]]}>
          {onBack && <IconButton icon={backIcon} label={backLabel} onPress={onBack} />}
        </View>
        <View style={styles.titles}>
          {children ?? (
            <>
              <AppText
                role="heading"
                aria-level={1}
                variant="title"
                align={textAlign}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  align={textAlign}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </>
          )}
        </View>
        <View
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
          style={[styles.side, isCentered && styles.centeringSide]}
        >
          {actions}
        </View>
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.headerHeight,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  centeringSide: { minWidth: sizes.touchTarget },
  titles: { flex: 1 },
}));
