import { useState, type ReactElement } from 'react';
import { ActionBar, AppText, Button, Card, Header, Notice, Screen } from '../components/common';
import { CAMERA_DENIED_MESSAGE } from '../components/scan/cameraText';
import { CaptureErrors } from '../components/scan/CaptureErrors';
import { DraftGalleryCard } from '../components/scan/DraftGalleryCard';
import { ImportButtons } from '../components/scan/ImportButtons';
import { PageEditorSheet } from '../components/scan/PageEditorSheet';
import { ScanStart } from '../components/scan/ScanStart';
import { PendingUploads } from '../components/uploads/PendingUploads';
import { SentButton } from '../components/uploads/SentButton';
import { useDrafts } from '../hooks/useDrafts';
import { useFilingFolder } from '../hooks/useFilingFolder';
import { useScannerAutoStart } from '../hooks/useScannerAutoStart';
import { useScanSession } from '../hooks/useScanSession';
import type { RootScreenProps } from '../navigation/types';

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const folderId = route.params?.folderId ?? null;
  const folder = useFilingFolder(folderId);
  const drafts = useDrafts();
  const session = useScanSession(folderId);
  const { camera, isSaving, errorMessages, dismissErrors, capturePages, retakePage } = session;
  const [selectedFileKey, setSelectedFileKey] = useState<string | null>(null);
  const hasDrafts = drafts.length > 0;
  const canScan = camera.permission === 'granted';
  const defaultSource = canScan && camera.isPrimarySource ? 'camera' : 'files';

  useScannerAutoStart(session);

  function finishScan(): void {
    dismissErrors();
    navigation.navigate('ReviewScan');
  }

  const header = (
    <>
      <Header
        title="Scan"
        subtitle={folder ? `Filing in ${folder.label}` : undefined}
        backIcon="close"
        backLabel="Close"
        actions={<SentButton />}
        onBack={navigation.goBack}
      />
      <CaptureErrors messages={errorMessages} onDismiss={dismissErrors} />
    </>
  );
  const footer = hasDrafts && (
    <ActionBar direction="row">
      <Button
        variant="secondary"
        label="New document"
        onPress={() => capturePages(defaultSource)}
      />
      <Button label="Finish" loading={isSaving} onPress={finishScan} />
    </ActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {hasDrafts && camera.permission === 'denied' && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          message={CAMERA_DENIED_MESSAGE}
          action={{ label: 'Open Settings', onPress: camera.openSettings }}
        />
      )}
      {!hasDrafts && (
        <Card>
          <ScanStart camera={camera} defaultSource={defaultSource} onCapture={capturePages} />
        </Card>
      )}
      {hasDrafts && (
        <AppText variant="small" color="textSecondary">
          Open a page to check, retake, rotate or move it.
        </AppText>
      )}
      {drafts.map((draft, index) => (
        <DraftGalleryCard
          key={draft.id}
          draft={draft}
          documentNumber={index + 1}
          previousDraftId={drafts[index - 1]?.id}
          defaultSource={defaultSource}
          onCapture={capturePages}
          onSelectPage={setSelectedFileKey}
        />
      ))}
      {camera.isPrimarySource && (hasDrafts || camera.permission !== 'unavailable') && (
        <ImportButtons onCapture={capturePages} />
      )}
      {!camera.isPrimarySource && canScan && (
        <Button
          compact
          variant="text"
          icon="camera"
          label="Use camera"
          onPress={() => capturePages('camera')}
        />
      )}
      <PendingUploads title="Not yet sent" />
      {selectedFileKey !== null && (
        <PageEditorSheet
          fileKey={selectedFileKey}
          canScan={canScan}
          onSelect={setSelectedFileKey}
          onRetake={retakePage}
          onClosed={() => setSelectedFileKey(null)}
        />
      )}
    </Screen>
  );
}
