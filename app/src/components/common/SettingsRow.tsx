import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  destructive?: boolean;
  trailing?: ReactNode;
  onPress?(): void;
}

export function SettingsRow({
  title,
  subtitle,
  icon,
  tone,
  destructive,
  trailing,
  onPress,
}: SettingsRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <IconTile icon={icon} tone={destructive ? 'error' : tone} />
      <RowText title={title} subtitle={subtitle} titleColor={destructive ? 'error' : 'text'} />
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {!destructive && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
    outlineOffset: -spacing.xs,
  },
}));
