import type { ReactElement } from 'react';
import { ActionBar, Button, Card, Header, Notice, Screen } from '../components/common';
import { CAMERA_DENIED_MESSAGE } from '../components/scan/cameraText';
import { CaptureErrors } from '../components/scan/CaptureErrors';
import { DraftGalleryCard } from '../components/scan/DraftGalleryCard';
import { ImportButtons } from '../components/scan/ImportButtons';
import { ScanStart } from '../components/scan/ScanStart';
import { PendingUploads } from '../components/uploads/PendingUploads';
import { useDrafts } from '../hooks/useDrafts';
import { useFilingFolder } from '../hooks/useFilingFolder';
import { useScanSession } from '../hooks/useScanSession';
import type { RootScreenProps } from '../navigation/types';

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const folderId = route.params?.folderId ?? null;
  const folder = useFilingFolder(folderId);
  const drafts = useDrafts();
  const { camera, isSaving, errorMessages, dismissErrors, capturePages } = useScanSession(folderId);
  const hasDrafts = drafts.length > 0;
  const defaultSource = camera.permission === 'granted' ? 'camera' : 'files';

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
          <ScanStart camera={camera} onCapture={capturePages} />
        </Card>
      )}
      {drafts.map((draft, index) => (
        <DraftGalleryCard
          key={draft.id}
          draft={draft}
          documentNumber={index + 1}
          defaultSource={defaultSource}
          onCapture={capturePages}
        />
      ))}
      {camera.permission !== null && camera.permission !== 'unavailable' && (
        <ImportButtons onCapture={capturePages} />
      )}
      <PendingUploads title="Not yet sent" />
    </Screen>
  );
}
