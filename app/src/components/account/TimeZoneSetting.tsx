import { timeZoneSchema } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useMember } from '../../context/AuthContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { formatTimeZoneCity } from '../../utils/timeZoneCity';
import { Notice, SettingsRow, Sheet } from '../common';
import { createLazyComponent } from '../layout/lazyComponent';

const UNSUPPORTED_ZONE_MESSAGE = "This device doesn't know that time zone. Choose a nearby city.";

const TimeZonePicker = createLazyComponent(
  async () => (await import('./TimeZonePicker')).TimeZonePicker,
  { showsSpinner: false },
);

export function TimeZoneSetting(): ReactElement {
  const member = useMember();
  const { mutate: updateSettings } = useUpdateSettings();
  const [isEditing, setIsEditing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const closeSheet = (): void => setIsEditing(false);

  function saveTimeZone(timeZone: string): void {
    // The device's zone database can be older than the server's, and formatting would then throw.
    if (!timeZoneSchema.safeParse(timeZone).success) {
      return setErrorMessage(UNSUPPORTED_ZONE_MESSAGE);
    }
    updateSettings(
      { timeZone },
      { onSuccess: closeSheet, onError: (error) => setErrorMessage(getErrorMessage(error)) },
    );
  }

  return (
    <>
      <SettingsRow
        icon="earth"
        tone="teal"
        title="Time zone"
        subtitle={formatTimeZoneCity(member.timeZone)}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        visible={isEditing}
        title="Time zone"
        scroll={false}
        onClose={closeSheet}
        onClosed={() => setErrorMessage(undefined)}
      >
        {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
        <TimeZonePicker value={member.timeZone} onChange={saveTimeZone} />
      </Sheet>
    </>
  );
}
