import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { SettingsRow } from '../common';

interface GuideStepProps {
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
  return (
    <SettingsRow
      title={title}
      subtitle={isDone ? 'Finished' : hint}
      icon={isDone ? 'check' : icon}
      tone={isDone ? 'success' : tone}
      onPress={onPress}
    />
  );
}
