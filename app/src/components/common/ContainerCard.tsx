import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ContainerCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
  /** Shown after the subtitle. */
  badges?: ReactNode;
  onPress(): void;
  onMorePress?(): void;
}

/**
 * A drawer or a folder. The overflow button is a sibling of the main button, drawn over it.
 * A long press also calls `onMorePress`.
 */
export function ContainerCard({
  title,
  subtitle,
  icon,
  tone,
  badges,
  onPress,
  onMorePress,
}: ContainerCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  // A narrow card ends in a chevron, which keeps its overflow button left of the floating button.
  const hasChevron = !onMorePress || !isWide;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onPress()} onLongPress={onMorePress} style={styles.main}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={[styles.text, onMorePress && styles.textBesideMoreButton]}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText variant="small" color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </AppText>
            {badges}
          </View>
        </View>
        {hasChevron && <Icon name="chevron-right" />}
      </Touchable>
      {onMorePress && (
        <IconButton
          filled
          icon="dots-vertical"
          label={`More actions for ${title}`}
          color="textSecondary"
          onPress={onMorePress}
          style={[styles.moreButton, hasChevron && styles.moreButtonBesideChevron]}
        />
      )}
    </Card>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing }) => ({
  card: { flexGrow: 1, justifyContent: 'center', padding: 0 },
  main: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
  textBesideMoreButton: { marginRight: sizes.touchTarget + spacing.sm },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  subtitle: { maxWidth: '100%' },
  moreButton: { position: 'absolute', right: spacing.md },
  moreButtonBesideChevron: { right: sizes.floatingButton + spacing.xxs },
}));
