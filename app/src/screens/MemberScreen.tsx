import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Header, Screen, Skeleton } from '../components/common';
import { MemberForm } from '../components/team/MemberForm';
import { OwnerOnly } from '../components/team/OwnerOnly';
import { useMembers } from '../hooks/useMembers';
import type { RootScreenProps } from '../navigation/types';

const TITLE = 'Team member';

export function MemberScreen({ navigation, route }: RootScreenProps<'Member'>): ReactElement {
  const query = useMembers();
  const member = query.data?.find(({ id }) => id === route.params.memberId);
  const header = <Header title={TITLE} onBack={() => navigation.goBack()} />;

  return (
    <OwnerOnly title={TITLE}>
      {member ? (
        <MemberForm key={member.id} member={member} header={header} />
      ) : (
        <Screen scroll header={header}>
          {query.isPending && <Skeleton />}
          {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
          {query.isSuccess && (
            <EmptyState
              icon="account-remove"
              title="This person isn't on the team"
              hint="They may have left or been removed."
              action={{ label: 'Go to Team', onPress: () => navigation.popTo('Team') }}
            />
          )}
        </Screen>
      )}
    </OwnerOnly>
  );
}
