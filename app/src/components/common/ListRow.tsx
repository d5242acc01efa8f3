import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { joinDetails, type Detail } from '../../utils/format';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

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
  /** A control at the start of the row, outside the row's own button. */
  leadingAction?: ReactNode;
  selected?: boolean;
  /** Tints the row like `selected`, without announcing it as the current one. */
  highlighted?: boolean;
  buttonProps?: Pick<TouchableProps, 'ref' | 'onFocus' | 'onLongPress'>;
  style?: StyleProp<ViewStyle>;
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
  leadingAction,
  selected,
  highlighted,
  buttonProps,
  style,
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
    <Card style={[styles.card, (selected || highlighted) && styles.selected, style]}>
      {leadingAction}
      {onPress ? (
        <Touchable
          {...buttonProps}
          aria-current={selected}
          onPress={() => onPress()}
          style={[styles.main, Boolean(leadingAction) && styles.mainAfterAction]}
        >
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
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.lg,
  },
  mainAfterAction: { paddingLeft: spacing.xs },
  text: { flex: 1, gap: spacing.xxs },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
}));
