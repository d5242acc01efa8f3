import type { ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { Button } from '../common';

/** Offers a phone's browser the hand-off of the current link to the installed app. */
export function OpenInAppButton(): ReactElement | null {
  const { openInPhoneApp } = useDevice();
  if (!openInPhoneApp) return null;
  return (
    <Button
      label="Have the app? Open it there"
      icon="open-in-new"
      variant="text"
      onPress={openInPhoneApp}
    />
  );
}
