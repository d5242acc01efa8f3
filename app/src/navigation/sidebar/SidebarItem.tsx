import { StackActions, useLinkProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, Icon, Touchable } from '../../components/common';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../utils/format';
import type { RootStackParamList } from '../types';

type DestinationName =
  'Tabs' | 'Search' | 'Import' | 'Team' | 'Activity' | 'Trash' | 'Drawer' | 'Folder';
type Destination = {
  [Name in DestinationName]: { screen: Name; params: RootStackParamList[Name] };
}[DestinationName];

interface SidebarItemProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  count?: number;
  isLocked?: boolean;
  isSelected: boolean;
  destination: Destination;
}

export function SidebarItem({
  label,
  icon,
  tone = 'neutral',
  count = 0,
  isLocked = false,
  isSelected,
  destination,
}: SidebarItemProps): ReactElement {
  const styles = useStyles(createStyles);
  // A push gives each destination its own history entry; the selected one only reloads.
  const createAction = isSelected ? StackActions.replace : StackActions.push;
  const linkProps = useLinkProps<RootStackParamList>({
    ...destination,
    action: createAction(destination.screen, destination.params),
  });

  return (
    <Touchable
      {...linkProps}
      aria-current={isSelected ? 'page' : undefined}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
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
