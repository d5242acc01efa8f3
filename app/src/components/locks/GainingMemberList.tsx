import type { Member } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Avatar } from '../common';

export type GainingMember = Pick<Member, 'id' | 'displayName'>;

/** The members whom a lock excludes now, and who would gain access through a move. */
export function GainingMemberList({ members }: { members: GainingMember[] }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="list" style={styles.list}>
      {members.map(({ id, displayName }) => (
        <View key={id} role="listitem" style={styles.member}>
          <Avatar name={displayName} size={32} />
          <AppText variant="bodyStrong" style={styles.name}>
            {displayName}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  list: {
    gap: spacing.ms,
    padding: spacing.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  name: { flex: 1 },
}));
