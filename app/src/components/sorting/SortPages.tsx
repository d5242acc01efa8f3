import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useShortcut } from '../../hooks/useShortcut';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { ErrorState } from '../common';
import { PagePager } from '../viewer/PagePager';
import { ProtectedDocument } from '../viewer/ProtectedDocument';

const PAGE_KEY_OPTIONS = { firesInTextFields: true, firesOnRepeat: true };

interface SortPagesProps {
  document: DocumentDetail | undefined;
  error: Error | null;
  onRetry(): void;
}

export function SortPages({ document, error, onRetry }: SortPagesProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [position, setPosition] = useState(0);

  function movePosition(offset: number): void {
    if (document?.pages[position + offset]) setPosition(position + offset);
  }
  useShortcut('PageDown', () => movePosition(1), PAGE_KEY_OPTIONS);
  useShortcut('PageUp', () => movePosition(-1), PAGE_KEY_OPTIONS);

  if (!document) {
    return error ? (
      <ErrorState error={error} onRetry={onRetry} />
    ) : (
      <ActivityIndicator aria-label="Loading page" color={colors.onViewer} style={styles.loading} />
    );
  }
  if (document.needsPassword) return <ProtectedDocument document={document} />;
  return (
    <PagePager
      document={document}
      position={Math.min(position, document.pages.length - 1)}
      isExpanded={false}
      onPositionChange={setPosition}
    />
  );
}

const createStyles = defineStyles(({ colors }) => ({
  loading: { flex: 1, backgroundColor: colors.viewer },
}));
