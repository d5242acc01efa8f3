import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useMember } from '../../context/AuthContext';
import type { RootNavigation } from '../../navigation/types';
import { EmptyState, Header, Screen } from '../common';

/** Renders `children` for an owner, and an explanatory screen named `title` for anyone else. */
export function OwnerOnly({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  if (useMember().role === 'owner') return children;

  return (
    <Screen header={<Header title={title} onBack={() => navigation.goBack()} />}>
      <EmptyState
        icon="lock-outline"
        title="Only owners can open this"
        hint="Ask an owner of your business if you need something changed."
        action={{
          label: 'Go to Cabinet',
          onPress: () => navigation.popTo('Tabs', { screen: 'Cabinet' }),
        }}
      />
    </Screen>
  );
}
