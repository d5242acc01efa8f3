import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useInvites } from '../../hooks/useInvites';
import { useMembers } from '../../hooks/useMembers';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ReminderSettings } from '../account/ReminderSettings';
import { AppText, Button, Card, SectionHeading, Sheet } from '../common';
import { GuideStep } from './GuideStep';
import { useGuideProgress } from './useGuideProgress';

export function GuideSteps({ hasDocuments }: { hasDocuments: boolean }): ReactElement {
  const styles = useStyles(createStyles);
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

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Get started"
        action={{ label: 'Hide guide', onPress: () => saveProgress('dismissed') }}
      />
      <Card style={styles.card}>
        <GuideStep
          title="Scan your first paper"
          hint="Use the camera, or pick a PDF."
          icon="line-scan"
          tone="primary"
          isDone={hasDocuments}
          onPress={() => navigation.navigate('Scan')}
        />
        {isOwner && (
          <GuideStep
            title="Invite a colleague"
            hint="You decide what each person sees."
            icon="account-plus"
            tone="purple"
            isDone={hasInvited}
            onPress={() => navigation.navigate('Invite')}
          />
        )}
        <GuideStep
          title="Set your reminders"
          hint="Know before a bill or renewal is due."
          icon="bell"
          tone="warning"
          isDone={hasSetReminders}
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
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

const createStyles = defineStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  card: { overflow: 'hidden', padding: 0, paddingVertical: spacing.xs },
}));
