import type { ReactElement } from 'react';
import type { Action } from '../common/action';
import { ToolbarButton, type ToolbarButtonProps } from '../common/ToolbarButton';

export interface ViewerAction extends Action {
  isHidden?: boolean;
  isBusy?: boolean;
}

interface ViewerActionButtonProps extends Pick<ToolbarButtonProps, 'color' | 'style'> {
  action: ViewerAction;
}

export function ViewerActionButton({
  action: { label, icon, isHidden, isBusy, onPress },
  color,
  style,
}: ViewerActionButtonProps): ReactElement | null {
  if (isHidden) return null;
  return (
    <ToolbarButton
      label={label}
      icon={icon}
      color={color}
      aria-label={label}
      isBusy={isBusy}
      disabled={isBusy}
      style={style}
      onPress={onPress}
    />
  );
}
