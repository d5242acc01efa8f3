import type { ReactElement } from 'react';
import { Header, Notice, Screen } from '../components/common';
import { JoinForm } from '../components/invites/JoinForm';
import { useMember } from '../context/AuthContext';
import { useDrafts } from '../hooks/useDrafts';
import { usePendingUploads } from '../hooks/usePendingUploads';
import type { RootScreenProps } from '../navigation/types';

export function MemberJoinScreen({ navigation, route }: RootScreenProps<'Join'>): ReactElement {
  const { businessName, email } = useMember();
  const drafts = useDrafts();
  const pendingUploads = usePendingUploads();
  // Drafts and upload jobs are scoped to the current business, so joining would orphan them.
  const hasUnsentPages = drafts.length > 0 || pendingUploads.length > 0;

  return (
    <Screen scroll header={<Header title="Join a team" onBack={navigation.goBack} />}>
      <Notice
        tone="info"
        message={`You're in ${businessName} as ${email}. An account has one business at a time. If you're alone in this one and it has no papers, joining replaces it.`}
      />
      {hasUnsentPages ? (
        <Notice
          tone="warning"
          message="Some papers on this device haven't been sent. File or discard them before you join."
        />
      ) : (
        <JoinForm initialCode={route.params?.code} />
      )}
    </Screen>
  );
}
