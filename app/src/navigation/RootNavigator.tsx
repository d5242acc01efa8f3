import { useState, type ReactElement } from 'react';
import { ConflictingLinkDialog } from '../components/auth/ConflictingLinkDialog';
import { LoadingState, Screen } from '../components/common';
import { createLazyComponent } from '../components/layout/lazyComponent';
import { useAuth } from '../context/AuthContext';
import { useJoinFlow } from '../context/JoinFlowContext';
import { LaunchLinkProvider } from '../context/LaunchLinkContext';
import { usePreload } from '../hooks/usePreload';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const MemberNavigator = createLazyComponent(
  async () => (await import('./MemberNavigator')).MemberNavigator,
);
const PRELOADED_NAVIGATORS = [MemberNavigator];

/** Mounts one navigator per session stage, so no screen or route outlives its account. */
function SessionStageNavigator({ linkPath }: { linkPath: string | undefined }): ReactElement {
  const auth = useAuth();
  const joinFlow = useJoinFlow();
  const [requestedPath, setRequestedPath] = useState<string>();
  usePreload(auth.status === 'loading' ? [] : PRELOADED_NAVIGATORS);

  if (auth.status === 'loading') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (auth.status === 'signedOut') {
    return (
      <SignedOutNavigator
        key={linkPath}
        linkPath={linkPath}
        isAfterSignOut={auth.isUserInitiated}
        onPathRequested={setRequestedPath}
      />
    );
  }
  if (auth.member.businessId === null) {
    return <OnboardingNavigator initialPath={joinFlow.initialPath} />;
  }

  return (
    <MemberNavigator
      key={`${auth.member.id}|${auth.member.businessId}`}
      initialPath={joinFlow.initialPath ?? requestedPath}
    />
  );
}

export function RootNavigator(): ReactElement {
  const { member } = useAuth();
  const [linkPath, setLinkPath] = useState<string>();
  if (linkPath && member) setLinkPath(undefined);

  return (
    <LaunchLinkProvider>
      <SessionStageNavigator linkPath={linkPath} />
      <ConflictingLinkDialog onAccepted={setLinkPath} />
    </LaunchLinkProvider>
  );
}
