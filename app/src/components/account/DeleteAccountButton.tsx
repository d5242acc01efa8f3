import { useState, type ReactElement } from 'react';
import { Button } from '../common';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** For an account without a business, which has no Account tab. */
export function DeleteAccountButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button compact label="Delete account" variant="dangerText" onPress={() => setIsOpen(true)} />
      <DeleteAccountSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
