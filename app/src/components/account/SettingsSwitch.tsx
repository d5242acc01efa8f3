import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { IconTile, SwitchRow } from '../common';

type SettingsSwitchProps = ComponentProps<typeof SwitchRow> &
  Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'>;

export function SettingsSwitch({ icon, tone, ...switchProps }: SettingsSwitchProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.control}>
        <SwitchRow {...switchProps} />
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  control: { flex: 1 },
}));
