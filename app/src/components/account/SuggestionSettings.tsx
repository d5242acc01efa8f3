import { useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useAiConsent } from '../../hooks/useAiConsent';
import { SettingsGroup } from '../common';
import { ConsentSheet } from '../suggestions/ConsentSheet';
import { SettingsSwitch } from './SettingsSwitch';

export function SuggestionSettings(): ReactElement {
  const { suggestionsAvailable } = useMember();
  const { consent, saveConsent } = useAiConsent();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAllowed = consent === 'allowed';

  return (
    <>
      <SettingsGroup title="Scanning">
        <SettingsSwitch
          icon="creation"
          label="AI Suggestions"
          description={
            suggestionsAvailable
              ? 'Sends page 1 to an outside AI service to suggest a name and folder'
              : 'Not available: no AI service is set up on this server'
          }
          value={isAllowed}
          // Consent can be withdrawn even while there is no service.
          disabled={!suggestionsAvailable && !isAllowed}
          onValueChange={(isOn) => (isOn ? setIsSheetVisible(true) : saveConsent('off'))}
        />
      </SettingsGroup>
      <ConsentSheet
        isVisible={isSheetVisible}
        onAnswer={(answer) => {
          setIsSheetVisible(false);
          saveConsent(answer);
        }}
      />
    </>
  );
}
