import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';

/** Sets the current route's title once it is known. A browser shows it in its tab and history. */
export function useScreenTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (title === undefined) return;
    // New options render the whole navigator, which must not delay the screen's first frame.
    startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);
}
