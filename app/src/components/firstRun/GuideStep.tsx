import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Card, SettingsRow } from '../common';

export interface GuideStepProps {
  title: string;
  hint: string;
  icon: IconName;
  tone: Tone;
  isDone: boolean;
  onPress(): void;
}

export function GuideStep({
  title,
  hint,
  icon,
  tone,
  isDone,
  onPress,
}: GuideStepProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <SettingsRow
        title={title}
        subtitle={isDone ? 'Finished' : hint}
        icon={isDone ? 'check' : icon}
        tone={isDone ? 'success' : tone}
        onPress={onPress}
      />
    </Card>
  );
}

const createStyles = defineStyles(() => ({
  card: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden', padding: 0 },
}));
