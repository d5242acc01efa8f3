import { useMember } from '../context/AuthContext';
import { useMembers } from './useMembers';

/** Returns undefined for a former member, and for a colleague until the members have loaded. */
export function useMemberName(memberId: string | null): string | undefined {
  const currentMember = useMember();
  const { data: members = [] } = useMembers();
  return [currentMember, ...members].find(({ id }) => id === memberId)?.displayName;
}
