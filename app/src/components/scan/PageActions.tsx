import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Button, ButtonRow } from '../common';
import type { SheetAction } from '../common/ActionSheet';
import { ToolbarButton } from '../common/ToolbarButton';

interface PageActionsProps {
  isPdf: boolean;
  isFirst: boolean;
  isLast: boolean;
  canScan: boolean;
  onRetake(): void;
  onRotate(): void;
  onMove(offset: -1 | 1): void;
  onSplit(): void;
  onRemove(): void;
}

/** The page editor's buttons. Remove asks inline, because iOS cannot dismiss two modals at once. */
export function PageActions({
  isPdf,
  isFirst,
  isLast,
  canScan,
  onRetake,
  onRotate,
  onMove,
  onSplit,
  onRemove,
}: PageActionsProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  if (isConfirmingRemoval) {
    const noun = isPdf ? 'file' : 'page';
    return (
      <View style={styles.confirmation}>
        <AppText role="alert" aria-live="polite" variant="bodyStrong" align="center">
          {`Remove this ${noun}? You can't get it back.`}
        </AppText>
        <ButtonRow>
          <Button variant="outline" label="Keep" onPress={() => setIsConfirmingRemoval(false)} />
          <Button variant="danger" label={`Remove ${noun}`} onPress={onRemove} />
        </ButtonRow>
      </View>
    );
  }

  const actions: SheetAction[] = [
    { label: 'Retake', icon: 'camera', disabled: isPdf || !canScan, onPress: onRetake },
    { label: 'Rotate', icon: 'rotate-right', disabled: isPdf, onPress: onRotate },
    { label: 'Split here', icon: 'call-split', disabled: isFirst, onPress: onSplit },
    { label: 'Move earlier', icon: 'arrow-left', disabled: isFirst, onPress: () => onMove(-1) },
    { label: 'Move later', icon: 'arrow-right', disabled: isLast, onPress: () => onMove(1) },
    {
      label: 'Remove',
      icon: 'delete-outline',
      destructive: true,
      onPress: () => setIsConfirmingRemoval(true),
    },
  ];

  return (
    <View role="group" aria-label="Page actions" style={styles.grid}>
      {actions.map(({ label, icon, disabled, destructive, onPress }) => (
        <ToolbarButton
          key={label}
          label={label}
          icon={icon}
          color={destructive ? 'error' : 'primary'}
          disabled={disabled}
          style={styles.action}
          onPress={() => onPress()}
        />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.tabBarHeight,
  },
  // As tall as the two rows of actions, so that the sheet keeps its size.
  confirmation: { minHeight: 2 * sizes.tabBarHeight, justifyContent: 'center', gap: spacing.ms },
}));
