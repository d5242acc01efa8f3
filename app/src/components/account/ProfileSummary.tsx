import type { Member } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, Avatar } from '../common';

export function ProfileSummary({ member }: { member: Member }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.avatar}>
        <Avatar name={member.displayName} size={80} />
      </View>
      <AppText variant="title" align="center">
        {member.displayName}
      </AppText>
      <AppText variant="small" color="textSecondary" align="center">
        {member.email}
      </AppText>
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { gap: spacing.xxs, paddingVertical: spacing.sm },
  avatar: { alignSelf: 'center', marginBottom: spacing.sm },
}));
