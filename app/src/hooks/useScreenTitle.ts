import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';

/** Sets the current route's title, which a browser shows in its tab and history. */
export function useScreenTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    // New options render the whole navigator, which must not delay the screen's first frame.
    startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);
}
