import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Notice } from '../common';

interface CaptureErrorsProps {
  messages: string[];
  onDismiss(): void;
}

/** Lists refused files. It belongs outside the scrolling stack, so that it is always in view. */
export function CaptureErrors({ messages, onDismiss }: CaptureErrorsProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (messages.length === 0) return null;

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <Notice
        tone="error"
        message={messages.join('\n')}
        action={{ label: 'Dismiss', onPress: onDismiss }}
      />
    </ScrollView>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  container: { flexGrow: 0, maxHeight: '30%' },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
