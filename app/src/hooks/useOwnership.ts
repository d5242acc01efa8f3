import { useMember } from '../context/AuthContext';
import { useMembers } from './useMembers';
import { useRefetchOnFocus } from './useRefetchOnFocus';

interface Ownership {
  isLastOwner: boolean;
  isOnlyMember: boolean;
}

/** Describes the signed-in member. Both flags are false until the member list has loaded. */
export function useOwnership(): Ownership {
  const { id } = useMember();
  const { data: members, refetch } = useMembers();
  useRefetchOnFocus(refetch);
  const colleagues = members?.filter((member) => member.id !== id);
  return {
    isLastOwner: colleagues?.every((member) => member.role !== 'owner') ?? false,
    isOnlyMember: colleagues?.length === 0,
  };
}
