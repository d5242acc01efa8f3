import { useMember } from '../context/AuthContext';

export function useHasSensitiveAccess(): boolean {
  const member = useMember();
  return member.role === 'owner' || member.sensitiveAccess;
}
