import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useLayout } from '../../hooks/useLayout';
import { FloatingButton } from '../common';

/** The floating Scan button. The wide layout has its Scan button in the sidebar instead. */
export function ScanButton({ folderId }: { folderId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const { isWide } = useLayout();
  if (isWide) return null;

  return (
    <FloatingButton
      icon="line-scan"
      label="Scan"
      bottomInset={bottomInset}
      onPress={() => navigation.navigate('Scan', { folderId })}
    />
  );
}
