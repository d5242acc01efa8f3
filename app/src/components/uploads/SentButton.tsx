import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../common';

export function SentButton(): ReactElement {
  const navigation = useNavigation();
  return <Button compact variant="text" label="Sent" onPress={() => navigation.navigate('Sent')} />;
}
