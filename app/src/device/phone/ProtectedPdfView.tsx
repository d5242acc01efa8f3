import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { ProtectedPdfViewProps } from '../components';
import { convertPathToUri } from './paths';
import { downloadFile } from './transfers';

/** react-native-pdf reports a wrong password only through this message, on both platforms. */
const WRONG_PASSWORD_MESSAGE = 'Password required or incorrect password';
/** On iOS, react-native-pdf percent-decodes the path twice and crashes on a name that has "%". */
const LOCAL_FILE_NAME = 'document.pdf';

/** Downloads `file` once and decrypts it on the device, so `password` never leaves the phone. */
export function ProtectedPdfView({
  file,
  password,
  onError,
}: ProtectedPdfViewProps): ReactElement | null {
  const [path, setPath] = useState<string | null>(null);
  const needsDownload = password !== null && path === null;

  const startDownload = useEffectEvent(() => {
    const localFile = { ...file, fileName: LOCAL_FILE_NAME };
    downloadFile(localFile).then(setPath, () => onError('load_failed'));
  });

  useEffect(() => {
    if (needsDownload) startDownload();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [needsDownload]);

  if (password === null) return null;
  if (path === null) return <ActivityIndicator aria-label="Loading" style={styles.view} />;

  return (
    <Pdf
      source={{ uri: convertPathToUri(path) }}
      password={password}
      trustAllCerts={false}
      horizontal
      enablePaging
      style={styles.view}
      onError={(error) =>
        onError(error.message.includes(WRONG_PASSWORD_MESSAGE) ? 'wrong_password' : 'load_failed')
      }
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
