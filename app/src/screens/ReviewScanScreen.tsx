import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ActionBar, Button, Header, IconButton, LoadingState, Screen } from '../components/common';
import type { Action } from '../components/common/action';
import { CaptureErrors } from '../components/scan/CaptureErrors';
import { ReviewCard } from '../components/scan/ReviewCard';
import { SharedFolderButton } from '../components/scan/SharedFolderButton';
import { ConsentPrompt } from '../components/suggestions/ConsentPrompt';
import { DiscardDialog } from '../components/uploads/DiscardDialog';
import { useScanStack } from '../context/ScanStackContext';
import { useCanFile } from '../hooks/useCanFile';
import { useDrafts } from '../hooks/useDrafts';
import { useDraftSubmission } from '../hooks/useDraftSubmission';
import { useLayout } from '../hooks/useLayout';
import type { RootScreenProps } from '../navigation/types';
import { selectDraftsToSuggest } from '../services/scan/draftSuggestion';

export function ReviewScanScreen({ navigation }: RootScreenProps<'ReviewScan'>): ReactElement {
  const stack = useScanStack();
  const drafts = useDrafts();
  const canFile = useCanFile();
  const isFocused = useIsFocused();
  const { isWide } = useLayout();
  const submission = useDraftSubmission();
  const { errorMessage, dismissError, registerForm, setFolderOfAll, submitDrafts } = submission;
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const isLoaded = stack.getSnapshot() !== null;
  const isFinished = submission.hasResumedScanning || (isLoaded && drafts.length === 0);
  const hasSeveralDrafts = drafts.length > 1;
  const draftsToSuggest = submission.isSubmittingSeveral ? [] : selectDraftsToSuggest(drafts);

  useEffect(() => {
    if (isFinished && isFocused) navigation.popTo('Scan', undefined, { merge: true });
  }, [isFinished, isFocused, navigation]);

  async function discardAllDrafts(): Promise<void> {
    for (const { id } of drafts) await stack.discardDraft(id);
  }

  const discardAction: Required<Action> = {
    icon: 'delete-outline',
    label: 'Discard all',
    onPress: () => setIsDiscardVisible(true),
  };
  const discardButton = isWide ? (
    <Button {...discardAction} compact variant="dangerText" />
  ) : (
    <IconButton {...discardAction} color="error" />
  );
  const header = (
    <>
      <Header
        title="Review Scan"
        actions={hasSeveralDrafts && discardButton}
        onBack={() => navigation.popTo('Scan', undefined, { merge: true })}
      />
      <CaptureErrors messages={errorMessage ? [errorMessage] : []} onDismiss={dismissError} />
    </>
  );
  const footer = drafts.length > 0 && (
    <ActionBar direction={isWide ? 'row' : 'column'}>
      <Button
        variant={canFile ? 'secondary' : 'primary'}
        label={hasSeveralDrafts ? 'Send all to Filing Basket' : 'Send to Filing Basket'}
        onPress={() => submitDrafts(drafts, 'basket')}
      />
      {canFile && (
        <Button
          label={hasSeveralDrafts ? 'File all now' : 'File now'}
          onPress={() => submitDrafts(drafts, 'folder')}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {!isLoaded && <LoadingState />}
      {hasSeveralDrafts && canFile && <SharedFolderButton onSelect={setFolderOfAll} />}
      {drafts.map((draft, index) => (
        <ReviewCard
          key={draft.id}
          draft={draft}
          documentNumber={index + 1}
          hasSubmitButtons={hasSeveralDrafts}
          shouldRequestSuggestion={draftsToSuggest.includes(draft)}
          formRef={(form) => registerForm(draft.id, form)}
          onSubmit={(destination) => submitDrafts([draft], destination)}
        />
      ))}
      {drafts.length > 0 && <ConsentPrompt />}
      <DiscardDialog
        isVisible={isDiscardVisible}
        title="Discard all documents?"
        onDiscard={discardAllDrafts}
        onClose={() => setIsDiscardVisible(false)}
      />
    </Screen>
  );
}
