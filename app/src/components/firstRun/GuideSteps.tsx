import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useInvites } from '../../hooks/useInvites';
import { useMembers } from '../../hooks/useMembers';
import { ReminderSettings } from '../account/ReminderSettings';
import { CardGrid } from '../cabinet/CardGrid';
import { AppText, Button, Sheet } from '../common';
import { GuideStep, type GuideStepProps } from './GuideStep';
import { useGuideProgress } from './useGuideProgress';

export function GuideSteps({ hasDocuments }: { hasDocuments: boolean }): ReactElement {
  const navigation = useNavigation();
  const isOwner = useMember().role === 'owner';
  const { progress, saveProgress } = useGuideProgress();
  const { data: members = [] } = useMembers();
  const { data: invites = [] } = useInvites({ enabled: isOwner });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const hasInvited = members.length > 1 || invites.length > 0;
  const hasSetReminders = progress === 'remindersSet';
  const isComplete = hasDocuments && hasSetReminders && (hasInvited || !isOwner);

  useEffect(() => {
    if (isComplete) saveProgress('dismissed');
  }, [isComplete, saveProgress]);

  const steps: (GuideStepProps & { id: string })[] = [
    {
      id: 'scan',
      title: 'Scan your first paper',
      hint: 'Use the camera, or pick a PDF.',
      icon: 'line-scan',
      tone: 'primary',
      isDone: hasDocuments,
      onPress: () => navigation.navigate('Scan'),
    },
    {
      id: 'invite',
      title: 'Invite a colleague',
      hint: 'You decide what each person sees.',
      icon: 'account-plus',
      tone: 'purple',
      isDone: hasInvited,
      onPress: () => navigation.navigate('Invite'),
    },
    {
      id: 'reminders',
      title: 'Set your reminders',
      hint: 'Know before a bill or renewal is due.',
      icon: 'bell',
      tone: 'warning',
      isDone: hasSetReminders,
      onPress: () => setIsSheetVisible(true),
    },
  ];

  return (
    <View>
      <CardGrid
        title="Get started"
        action={{ label: 'Hide guide', onPress: () => saveProgress('dismissed') }}
        items={steps.filter(({ id }) => isOwner || id !== 'invite')}
        renderCard={(step) => <GuideStep {...step} />}
      />
      <Sheet
        visible={isSheetVisible}
        title="Set your reminders"
        footer={<Button label="Done" onPress={closeSheet} />}
        onClose={closeSheet}
        // The last step unmounts the guide, which must wait until the sheet has closed.
        onClosed={() => saveProgress('remindersSet')}
      >
        <AppText color="textSecondary">
          Give a paper a due or expiry date. You're reminded 3 days before a bill is due, and 30
          days before a paper expires.
        </AppText>
        <ReminderSettings />
      </Sheet>
    </View>
  );
}
