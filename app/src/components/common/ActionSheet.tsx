import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface SheetAction extends Action {
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

/** A menu. The selected action runs after the sheet is dismissed, so it may present a modal. */
export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const [selectedAction, setSelectedAction] = useState<SheetAction | null>(null);

  function runSelectedAction(): void {
    if (!selectedAction) return;
    setSelectedAction(null);
    onClose();
    selectedAction.onPress();
  }

  return (
    <Sheet
      visible={visible && !selectedAction}
      title={title}
      onClose={onClose}
      onClosed={runSelectedAction}
    >
      <View style={styles.list}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            disabled={action.disabled}
            onPress={() => setSelectedAction(action)}
            style={styles.row}
          >
            {action.icon && (
              <IconTile icon={action.icon} tone={action.destructive ? 'error' : 'primary'} />
            )}
            <RowText
              title={action.label}
              subtitle={action.description}
              titleColor={action.destructive ? 'error' : 'text'}
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const createStyles = defineStyles(({ radii, spacing }) => ({
  list: { marginHorizontal: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    padding: spacing.sm,
    borderRadius: radii.lg,
  },
}));
