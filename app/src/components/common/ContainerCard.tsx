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
  locked?: boolean;
  badge?: ReactNode;
  onPress(): void;
  onMorePress?(): void;
}

/** A drawer or a folder. The overflow button is a sibling of the main button, drawn over it. */
export function ContainerCard({
  title,
  subtitle,
  icon,
  tone,
  locked,
  badge,
  onPress,
  onMorePress,
}: ContainerCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => onPress()}
        style={[styles.main, onMorePress && styles.mainWithMoreButton]}
      >
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {locked && <Icon name="lock" size={16} label="Locked" />}
            {badge}
          </View>
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {!onMorePress && <Icon name="chevron-right" />}
      </Touchable>
      {onMorePress && (
        <IconButton
          filled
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
  card: { justifyContent: 'center', padding: 0 },
  main: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  mainWithMoreButton: { paddingRight: sizes.touchTarget + spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { maxWidth: '100%' },
  moreButton: { position: 'absolute', right: spacing.ms },
}));
