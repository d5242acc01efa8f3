import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCharacterShortcuts } from '../../hooks/useCharacterShortcuts';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Sheet, SwitchRow } from '../common';
import { KeyCap } from './KeyCap';
import { SHORTCUT_GROUPS } from './shortcutGroups';

interface ShortcutsSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function ShortcutsSheet({ isVisible, onClose }: ShortcutsSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isEnabled, setEnabled } = useCharacterShortcuts();

  return (
    <Sheet visible={isVisible} title="Keyboard shortcuts" onClose={onClose}>
      {SHORTCUT_GROUPS.map(({ title, shortcuts }) => (
        <View key={title} style={styles.group}>
          <AppText role="heading" aria-level={3} variant="label" color="textSecondary">
            {title}
          </AppText>
          {shortcuts.map(({ description, keys }) => (
            <View key={description} style={styles.row}>
              <AppText style={styles.description}>{description}</AppText>
              {keys.map((key) => (
                <KeyCap key={key} label={key} />
              ))}
            </View>
          ))}
        </View>
      ))}
      <SwitchRow
        label="Single-key shortcuts"
        description="Turn off / and ? if you dictate or press them by accident."
        value={isEnabled}
        onValueChange={setEnabled}
      />
    </Sheet>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  group: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  description: { flex: 1 },
}));
