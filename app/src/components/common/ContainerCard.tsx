import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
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
 * A long press also calls `onMorePress`, since the floating button can cover the overflow button.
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
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => onPress()}
        onLongPress={onMorePress}
        style={[styles.main, onMorePress && styles.mainWithMoreButton]}
      >
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.text}>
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
        {!onMorePress && <Icon name="chevron-right" />}
      </Touchable>
      {onMorePress && (
        <IconButton
          icon="dots-vertical"
          label={`More actions for ${title}`}
          color="textSecondary"
          onPress={onMorePress}
          style={styles.moreButton}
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
  mainWithMoreButton: { paddingRight: sizes.touchTarget + spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  subtitle: { maxWidth: '100%' },
  moreButton: { position: 'absolute', right: spacing.xs },
}));
