import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useShortcut } from '../../hooks/useShortcut';
import { createLazyComponent } from '../layout/lazyComponent';

const LazyShortcutsSheet = createLazyComponent(
  async () => (await import('./ShortcutsSheet')).ShortcutsSheet,
  { showsSpinner: false },
);

/** The shortcuts that work on every member screen. */
export function GlobalShortcuts(): ReactElement | null {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useShortcut('/', () => navigation.navigate('Search', {}));
  useShortcut('?', () => setIsSheetVisible(true));

  if (!isSheetVisible) return null;
  return <LazyShortcutsSheet isVisible onClose={() => setIsSheetVisible(false)} />;
}
