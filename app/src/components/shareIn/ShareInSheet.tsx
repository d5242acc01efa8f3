import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePendingUploads } from '../../hooks/usePendingUploads';
import { useSentShareIds } from '../../hooks/useSentShareIds';
import { useShareIn } from '../../hooks/useShareIn';
import type { RootNavigation } from '../../navigation/types';
import { showErrorToast } from '../../utils/toast';
import { AppText, Button, ListRow, Sheet } from '../common';
import { ShareResultRow } from './ShareResultRow';
import { SHARE_SHEET_TITLE, SIGN_IN_MESSAGE, UNNAMED_FILE_TITLE } from './shareText';

function showSignInToast(): void {
  showErrorToast(SIGN_IN_MESSAGE);
}

/** Opens when another app shares files, and shows the outcome of each. */
export function ShareInSheet(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const sentIds = useSentShareIds();
  const { unconfirmedEntries, results, isConfirming, confirmEntries, dismissShares } =
    useShareIn(showSignInToast);
  const jobs = usePendingUploads().filter((job) => results.some(({ id }) => id === job.localId));
  const needsConfirmation = unconfirmedEntries.length > 0;

  if (!needsConfirmation && results.length === 0) return null;

  function openBasket(): void {
    dismissShares();
    navigation.navigate('Tabs', { screen: 'FilingBasket' }, { pop: true });
  }

  const footer = needsConfirmation ? (
    <>
      <Button
        label="Send to Filing Basket"
        icon="inbox-arrow-down"
        loading={isConfirming}
        onPress={() => void confirmEntries()}
      />
      <Button label="Don't send" variant="text" disabled={isConfirming} onPress={dismissShares} />
    </>
  ) : (
    <>
      <Button label="Done" onPress={dismissShares} />
      {results.some(({ errorMessage }) => errorMessage === null) && (
        <Button label="Open Filing Basket" variant="text" onPress={openBasket} />
      )}
    </>
  );

  return (
    <Sheet visible title={SHARE_SHEET_TITLE} footer={footer} onClose={dismissShares}>
      {unconfirmedEntries.map(({ id, name }) => (
        <ListRow key={id} icon="file-document" title={name ?? UNNAMED_FILE_TITLE} />
      ))}
      {results.map((result) => (
        <ShareResultRow
          key={result.id}
          result={result}
          job={jobs.find((job) => job.localId === result.id)}
          isSent={sentIds.includes(result.id)}
        />
      ))}
      {jobs.some((job) => job.state !== 'failed') && (
        <AppText variant="small" color="textSecondary">
          Saved on this device. You can keep working while Drawerful finishes sending.
        </AppText>
      )}
    </Sheet>
  );
}
