import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useMember } from '../../context/AuthContext';
import { useAiConsent } from '../../hooks/useAiConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConsentSheet } from './ConsentSheet';

/** Keeps the second tap of a double tap on the previous screen from answering the sheet. */
const PROMPT_DELAY_MS = 400;

/** Asks a member who has not yet answered. Mount it where a suggestion would be requested. */
export function ConsentPrompt(): ReactElement {
  const { suggestionsAvailable } = useMember();
  const { consent, saveConsent } = useAiConsent();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  // Keeps the sheet closed after a failed save, so that it cannot block filing.
  const [isAnswered, setIsAnswered] = useState(false);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const needsAnswer = suggestionsAvailable && consent === 'unset' && !isAnswered;

  useEffect(() => {
    if (!needsAnswer) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [needsAnswer]);

  return (
    <ConsentSheet
      isVisible={needsAnswer && hasDelayElapsed && isFocused && isOnline}
      onAnswer={(answer) => {
        setIsAnswered(true);
        saveConsent(answer);
      }}
    />
  );
}
