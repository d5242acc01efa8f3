import type { ReactElement } from 'react';
import { EmptyState, Header, Screen } from '../components/common';
import { PagedList } from '../components/documents/PagedList';
import { OwnerOnly } from '../components/team/OwnerOnly';
import { TrashRow } from '../components/trash/TrashRow';
import { useMember } from '../context/AuthContext';
import { useLayout } from '../hooks/useLayout';
import { useListKeys } from '../hooks/useListKeys';
import { useTrash } from '../hooks/useTrash';
import type { RootScreenProps } from '../navigation/types';

function TrashContent({ navigation }: RootScreenProps<'Trash'>): ReactElement {
  const { timeZone } = useMember();
  const { isWide } = useLayout();
  const query = useTrash();
  const rowRegistry = useListKeys({ items: query.data ?? [] });

  const header = (
    <Header
      title="Trash"
      subtitle="Nothing here is ever erased"
      onBack={isWide ? undefined : navigation.goBack}
    />
  );
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        items={query.data}
        renderItem={({ item }) => (
          <TrashRow
            item={item}
            timeZone={timeZone}
            buttonProps={rowRegistry.getButtonProps(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="delete-outline"
            title="The Trash is empty"
            hint="Deleted papers wait here with all their pages. You can restore them at any time."
          />
        }
      />
    </Screen>
  );
}

export function TrashScreen(props: RootScreenProps<'Trash'>): ReactElement {
  return (
    <OwnerOnly title="Trash">
      <TrashContent {...props} />
    </OwnerOnly>
  );
}
