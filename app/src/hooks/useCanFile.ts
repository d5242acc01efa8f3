import { getAccessScope } from '../components/team/accessScope';
import { useMember } from '../context/AuthContext';

/** Returns false for a "Send in only" member. It needs no request, so it works offline. */
export function useCanFile(): boolean {
  const member = useMember();
  return member.role === 'owner' || getAccessScope(member) !== 'sendInOnly';
}
