import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the current route's title, which a browser shows in its tab and history. */
export function useScreenTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
