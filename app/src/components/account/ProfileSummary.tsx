import type { Member } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Avatar, Card } from '../common';
import { RoleBadge } from '../team/RoleBadge';

export function ProfileSummary({ member }: { member: Member }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Avatar name={member.displayName} size={56} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="title" style={styles.name}>
            {member.displayName}
          </AppText>
          <RoleBadge role={member.role} />
        </View>
        <AppText variant="small" color="textSecondary">
          {member.email}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1, gap: spacing.xxs },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
}));
