import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { IconName } from '../../constants/icons';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Icon } from '../common';

interface PagerMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
}

/** An empty or error state on the pager's dark background. */
export function PagerMessage({ icon, title, hint, children }: PagerMessageProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      style={styles.background}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      nestedScrollEnabled
    >
      <Icon name={icon} size={48} color="onViewer" />
      <AppText variant="subheading" color="onViewer" align="center">
        {title}
      </AppText>
      <AppText variant="small" color="onViewer" align="center" style={styles.hint}>
        {hint}
      </AppText>
      {children}
    </ScrollView>
  );
}

const createStyles = defineStyles(({ colors, sizes, spacing }) => ({
  background: { flex: 1, backgroundColor: colors.viewer },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  hint: { maxWidth: sizes.dialogWidth, marginBottom: spacing.sm, opacity: 0.8 },
}));
