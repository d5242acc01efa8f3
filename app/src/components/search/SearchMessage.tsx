import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../common';

interface SearchMessageProps {
  title: string;
  hint: string;
}

/** An empty state at the top of the screen. A centered one would be covered by the keyboard. */
export function SearchMessage({ title, hint }: SearchMessageProps): ReactElement {
  return (
    <View role="status">
      <EmptyState icon="magnify" title={title} hint={hint} />
    </View>
  );
}
