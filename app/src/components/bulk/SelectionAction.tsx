import type { ReactElement } from 'react';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ToolbarButton, type ToolbarButtonProps } from '../common/ToolbarButton';

/** Sized by its label, so that six fit on a 320-point screen. */
export function SelectionAction(props: Omit<ToolbarButtonProps, 'style'>): ReactElement {
  const styles = useStyles(createStyles);
  return <ToolbarButton {...props} style={styles.action} />;
}

const createStyles = defineStyles(({ sizes }) => ({
  action: { flexGrow: 1, maxWidth: 112, minHeight: sizes.tabBarHeight },
}));
