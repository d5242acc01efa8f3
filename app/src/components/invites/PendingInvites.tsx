import type { PendingInvite } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useInvites } from '../../hooks/useInvites';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useMembers } from '../../hooks/useMembers';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatDate } from '../../utils/dates';
import { ListRow, Notice, SectionHeading, Sheet } from '../common';
import { RoleBadge } from '../team/RoleBadge';
import { InviteCodeCard } from './InviteCodeCard';
import { RevokeInviteButton } from './RevokeInviteButton';

/** The invites that can still be accepted. Each row opens its code card. */
export function PendingInvites(): ReactElement {
  const styles = useStyles(createStyles);
  const { timeZone } = useMember();
  const { data: invites = [], isError, refetch } = useInvites();
  const { item: selectedInvite, ...sheet } = useItemMenu<PendingInvite>();
  // Without members, the screen already shows an error and its Retry button.
  const hasMembers = useMembers().data !== undefined;
  useRefetchOnFocus(refetch);

  return (
    <View style={styles.list}>
      {invites.length > 0 && <SectionHeading title="Invited" />}
      {isError && hasMembers && (
        <Notice
          tone="warning"
          message="Couldn't load the invites."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          icon="email"
          tone={invite.mailed ? 'primary' : 'warning'}
          title={invite.email}
          details={[
            invite.mailed ? 'E-mailed' : 'Not e-mailed',
            `Expires ${formatDate(invite.expiresAt, timeZone)}`,
          ]}
          trailing={<RoleBadge role={invite.role} />}
          onPress={() => sheet.open(invite)}
        />
      ))}
      {selectedInvite && (
        <Sheet visible={sheet.isOpen} title="Invite" onClose={sheet.close}>
          {selectedInvite.code === null ? (
            <>
              <Notice
                tone="info"
                message={`Another owner invited ${selectedInvite.email}, and only they can see the code. Invite this person again to replace it.`}
              />
              <RevokeInviteButton invite={selectedInvite} onRevoked={sheet.close} />
            </>
          ) : (
            <InviteCodeCard
              invite={{ ...selectedInvite, code: selectedInvite.code }}
              onRevoked={sheet.close}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
}));
