import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const MAX_TEXT_WIDTH = 300;
const MIN_BUTTON_WIDTH = 128;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <Icon name={icon} size={64} color="inputOutline" />
      <View style={styles.text}>
        <AppText variant="subheading" align="center">
          {title}
        </AppText>
        {hint ? (
          <AppText variant="small" color="textSecondary" align="center">
            {hint}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.button} />}
      {children}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: MAX_TEXT_WIDTH },
  button: { minWidth: MIN_BUTTON_WIDTH },
}));
