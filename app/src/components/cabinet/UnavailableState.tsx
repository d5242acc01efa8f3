import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RootNavigation } from '../../navigation/types';
import { EmptyState } from '../common';

/** The same for a hidden, deleted and unknown id, so that it discloses nothing. */
export function UnavailableState({ kind }: { kind: 'drawer' | 'folder' }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      icon="lock-outline"
      title={`This ${kind} isn't available`}
      hint="It may have been deleted, or you may not have access. An owner can help."
      action={{
        label: 'Go to Cabinet',
        onPress: () => navigation.popTo('Tabs', { screen: 'Cabinet' }),
      }}
    />
  );
}
