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
        <AppText variant="title">{member.displayName}</AppText>
        <AppText variant="small" color="textSecondary">
          {member.email}
        </AppText>
      </View>
      <RoleBadge role={member.role} />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  text: { flex: 1, gap: spacing.xxs },
}));
