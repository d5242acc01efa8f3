import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext';
import type { ProtectedPdfError } from '../../device/components';
import { useAccessCheck } from '../../hooks/useAccessCheck';
import { useDocumentPdf } from '../../hooks/useDocumentPdf';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Button } from '../common';
import { PagerMessage } from './PagerMessage';
import { PdfPasswordSheet } from './PdfPasswordSheet';

const TITLE = 'This PDF needs a password';
const ERROR_HINTS: Record<ProtectedPdfError, string> = {
  wrong_password: "That password didn't open it. Try again.",
  load_failed: "It didn't load. Check your connection and try again.",
};

export function ProtectedDocument({ document }: { document: DocumentDetail }): ReactElement {
  const styles = useStyles(createStyles);
  const { ProtectedPdfView } = useDevice().components;
  const { file, sharePdf, isSharing } = useDocumentPdf(document);
  const checkAccess = useAccessCheck(document.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [password, setPassword] = useState<string | null>(null);
  const [error, setError] = useState<ProtectedPdfError | null>(null);

  if (!ProtectedPdfView) {
    return (
      <PagerMessage
        icon="file-lock"
        title={TITLE}
        hint="It's stored exactly as it arrived. Download it, then open it with its password."
      >
        <Button
          label="Download PDF"
          icon="download"
          variant="secondary"
          loading={isSharing}
          onPress={sharePdf}
        />
      </PagerMessage>
    );
  }

  function handleError(nextError: ProtectedPdfError): void {
    setPassword(null);
    setError(nextError);
    if (nextError === 'load_failed') checkAccess();
  }

  return (
    <View style={styles.container}>
      <ProtectedPdfView file={file} password={password} onError={handleError} />
      {password === null && (
        <View style={StyleSheet.absoluteFill} aria-live="polite">
          <PagerMessage
            icon="file-lock"
            title={TITLE}
            hint={error ? ERROR_HINTS[error] : 'Enter the password to read it on this phone.'}
          >
            <Button
              label="Enter password"
              icon="key"
              variant="secondary"
              onPress={() => setIsSheetVisible(true)}
            />
          </PagerMessage>
        </View>
      )}
      <PdfPasswordSheet
        isVisible={isSheetVisible}
        onSubmit={setPassword}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.viewer },
}));
