import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCabinet } from '../../hooks/useCabinet';
import { useCanFile } from '../../hooks/useCanFile';
import { useLayout } from '../../hooks/useLayout';
import { Button } from '../common';

/** Opens the Sort screen. Renders nothing if the member has no entry to file. */
export function SortButton(): ReactElement | null {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const canFile = useCanFile();
  const { data: cabinet } = useCabinet();
  if (!canFile || !cabinet?.basketCount) return null;

  return (
    <Button
      label={isWide ? 'Sort the basket' : 'Sort'}
      aria-label="Sort the basket"
      icon="folder-move"
      variant="secondary"
      compact
      onPress={() => navigation.navigate('Sort')}
    />
  );
}
