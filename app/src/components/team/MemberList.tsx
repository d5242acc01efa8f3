import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMembers } from '../../hooks/useMembers';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { ErrorState, Notice, SectionHeading, Skeleton } from '../common';
import { StaleDataNotice } from '../layout/StaleDataNotice';
import { describeAccess } from './describeAccess';
import { MemberRow } from './MemberRow';

export function MemberList(): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const query = useMembers();
  useRefetchOnFocus(query.refetch);

  if (query.isPending) return <Skeleton />;
  if (!query.data) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;

  return (
    <View style={styles.list}>
      <StaleDataNotice query={query} />
      <SectionHeading title={formatCount(query.data.length, 'member')} />
      {query.data.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          details={[member.email]}
          note={describeAccess(member)}
          onPress={() => navigation.navigate('Member', { memberId: member.id })}
        />
      ))}
      {query.data.length === 1 && (
        <Notice
          tone="info"
          icon="account-plus"
          message="It's just you so far. Invite a colleague and choose what they can see."
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
}));
