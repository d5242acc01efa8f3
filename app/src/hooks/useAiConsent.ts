import type { CurrentMember } from '@drawerful/contract';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errors';
import { useAuth, useMember } from '../context/AuthContext';
import { showErrorToast } from '../utils/toast';

type AiConsent = CurrentMember['aiConsent'];

/** Returns true if the server has an AI service and has stored the member's consent. */
export function useSuggestionsEnabled(): boolean {
  const { suggestionsAvailable, aiConsent } = useMember();
  return suggestionsAvailable && aiConsent === 'allowed';
}

/** `consent` is optimistic: it takes a new value at once and reverts if the save fails. */
export function useAiConsent(): { consent: AiConsent; saveConsent(consent: AiConsent): void } {
  const member = useMember();
  const { updateMember } = useAuth();
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'aiConsent' },
    mutationFn: (aiConsent: AiConsent) => updateMember({ aiConsent }),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  return { consent: isPending ? variables : member.aiConsent, saveConsent: mutate };
}
