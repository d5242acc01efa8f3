import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import { useSidebarLink, type SidebarLink } from './useSidebarLink';

interface SidebarItemProps extends SidebarLink {
  label: string;
  icon: IconName;
  tone?: Tone;
  count?: number;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SidebarItem({
  label,
  icon,
  tone = 'neutral',
  count = 0,
  isLocked = false,
  isSelected,
  destination,
  style,
}: SidebarItemProps): ReactElement {
  const styles = useStyles(createStyles);
  const linkProps = useSidebarLink({ destination, isSelected });

  return (
    <Touchable {...linkProps} style={[styles.item, isSelected && styles.selectedItem, style]}>
      <Icon name={icon} size={20} color={isSelected ? 'primary' : tone} />
      <AppText
        variant={isSelected ? 'label' : 'chip'}
        color={isSelected ? 'primary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked && <Icon name="lock" size={14} color="textSecondary" label="Locked" />}
      {count > 0 && (
        <AppText variant="captionStrong" color={isSelected ? 'primary' : 'textSecondary'}>
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
}

const createStyles = defineStyles(({ radii, sizes, spacing, tints }) => ({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingLeft: spacing.ms,
    paddingRight: spacing.md,
    borderRadius: radii.md,
  },
  selectedItem: { backgroundColor: tints.primary },
  label: { flex: 1 },
}));
