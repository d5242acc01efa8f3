import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Dialog } from '../common';

interface LastOwnerDialogProps {
  visible: boolean;
  onClose(): void;
}

export function LastOwnerDialog({ visible, onClose }: LastOwnerDialogProps): ReactElement {
  const navigation = useNavigation();

  function openTeam(): void {
    onClose();
    navigation.navigate('Team');
  }

  return (
    <Dialog
      visible={visible}
      icon="key"
      title="Hand over first"
      message="You're the only owner. Make someone else an owner before you go."
      confirmLabel="Open Team"
      onConfirm={openTeam}
      onCancel={onClose}
    />
  );
}
