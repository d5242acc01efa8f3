import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { AppText, EmptyState, ErrorState, Header, Screen, Skeleton } from '../components/common';
import { PendingUploads } from '../components/uploads/PendingUploads';
import { SentRow } from '../components/uploads/SentRow';
import { spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePendingUploads } from '../hooks/usePendingUploads';
import { useSentReceipts } from '../hooks/useSentReceipts';
import { defineStyles, useStyles } from '../hooks/useStyles';
import type { RootScreenProps } from '../navigation/types';

export function SentScreen({ navigation }: RootScreenProps<'Sent'>): ReactElement {
  const styles = useStyles(createStyles);
  const paddingBottom = spacing.lg + useBottomInset();
  const { receipts, error, retryLoad } = useSentReceipts();
  const hasPendingUploads = usePendingUploads().length > 0;

  function renderEmptyList(): ReactElement | null {
    if (error) return <ErrorState error={error} onRetry={retryLoad} />;
    if (!receipts) return <Skeleton />;
    if (hasPendingUploads) return null;
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title="Nothing sent yet"
        hint="Papers you send from this device are listed here, with the time they were received."
        action={{ label: 'Scan a paper', onPress: () => navigation.popTo('Scan') }}
      />
    );
  }

  return (
    <Screen
      header={
        <Header title="Sent" subtitle="From this device" onBack={() => navigation.goBack()} />
      }
    >
      <FlatList
        data={receipts}
        renderItem={({ item }) => <SentRow receipt={item} />}
        ListHeaderComponent={<PendingUploads />}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          receipts?.length ? (
            <AppText variant="small" color="textSecondary" align="center" style={styles.hint}>
              A paper stays on this list even after the office files it.
            </AppText>
          ) : null
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Screen>
  );
}

const createStyles = defineStyles(({ sizes }) => ({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.contentWidth,
    padding: spacing.md,
  },
  hint: { marginTop: spacing.sm },
}));
