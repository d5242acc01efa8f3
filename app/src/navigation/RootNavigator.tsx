import { useState, type ReactElement } from 'react';
import { LoadingState, Screen } from '../components/common';
import { useAuth } from '../context/AuthContext';
import { ScanStackProvider } from '../context/ScanStackContext';
import { UploadQueueProvider } from '../context/UploadQueueContext';
import { MemberNavigator } from './MemberNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Mounts one navigator per session stage, so no screen or route outlives its account. */
export function RootNavigator(): ReactElement {
  const auth = useAuth();
  const [requestedPath, setRequestedPath] = useState<string>();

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
        isAfterSignOut={auth.isUserInitiated}
        onPathRequested={setRequestedPath}
      />
    );
  }
  if (auth.member.businessId === null) return <OnboardingNavigator />;

  return (
    <UploadQueueProvider key={`${auth.member.id}|${auth.member.businessId}`}>
      <ScanStackProvider>
        <MemberNavigator initialPath={requestedPath} />
      </ScanStackProvider>
    </UploadQueueProvider>
  );
}
