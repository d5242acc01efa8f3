import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../common';
import type { Action } from '../common/action';

interface SearchMessageProps {
  title: string;
  hint: string;
  action?: Action;
}

/** An empty state at the top of the screen. A centered one would be covered by the keyboard. */
export function SearchMessage({ title, hint, action }: SearchMessageProps): ReactElement {
  return (
    <View role="status">
      <EmptyState icon="magnify" title={title} hint={hint} action={action} />
    </View>
  );
}
