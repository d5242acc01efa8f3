import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { joinDetails, type Detail } from '../../utils/format';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: ReactNode;
  details?: readonly Detail[];
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the row's own button. */
  action?: ReactNode;
  selected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  details = [],
  icon,
  tone,
  leading,
  trailing,
  action,
  selected,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const detailText = joinDetails(details);
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={onPress ? 2 : undefined}>
          {title}
        </AppText>
        {detailText !== '' && (
          <AppText variant="caption" color="textSecondary">
            {detailText}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  return (
    <Card style={[styles.card, selected && styles.selected]}>
      {onPress ? (
        <Touchable aria-current={selected} onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing, tints }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  selected: { borderColor: colors.primary, backgroundColor: tints.primary },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
}));
