import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConsentSheet } from './ConsentSheet';

/** Asks a member who has not yet answered. Mount it where a suggestion would be requested. */
export function ConsentPrompt(): ReactElement {
  const { suggestionsAvailable } = useMember();
  const { consent, saveConsent } = useAiConsent();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  // Keeps the sheet closed after a failed save, so that it cannot block filing.
  const [isAnswered, setIsAnswered] = useState(false);

  return (
    <ConsentSheet
      isVisible={
        suggestionsAvailable && consent === 'unset' && !isAnswered && isFocused && isOnline
      }
      onAnswer={(answer) => {
        setIsAnswered(true);
        saveConsent(answer);
      }}
    />
  );
}
