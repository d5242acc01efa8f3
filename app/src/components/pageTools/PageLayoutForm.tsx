import type { PageLayout } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ApiError, getErrorMessage } from '../../api/errors';
import { useUpdatePageLayout } from '../../hooks/usePageTools';
import { Button, Header, Notice, Screen } from '../common';
import { UnsavedChangesGuard } from '../layout/UnsavedChangesGuard';
import { buildLayoutBody } from './pageEdits';
import { PageGrid } from './PageGrid';
import { PageToolbar } from './PageToolbar';
import { SelectionSummary } from './SelectionSummary';
import { SplitSheet } from './SplitSheet';
import { usePageEditor } from './usePageEditor';

interface PageLayoutFormProps {
  documentId: string;
  layout: PageLayout;
  onReload(): void;
}

export function PageLayoutForm({
  documentId,
  layout,
  onReload,
}: PageLayoutFormProps): ReactElement {
  const navigation = useNavigation();
  const editor = usePageEditor(layout);
  const update = useUpdatePageLayout(documentId);
  const [isNamingParts, setIsNamingParts] = useState(false);
  const { draft, hasChanges } = editor;
  const { error, isPending, isSuccess } = update;
  const isOutdated = error instanceof ApiError && error.code === 'pages_changed';

  // An effect, so that `UnsavedChangesGuard` is inactive before the screen is removed.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function saveChanges(): void {
    if (draft.parts.length > 1) setIsNamingParts(true);
    else update.mutate(buildLayoutBody(layout, draft));
  }

  return (
    <Screen
      header={
        <Header
          title="Edit pages"
          subtitle={layout.name}
          actions={
            <Button
              compact
              label="Save"
              disabled={!hasChanges || isSuccess}
              loading={isPending}
              onPress={saveChanges}
            />
          }
          onBack={() => navigation.goBack()}
        />
      }
      footer={<PageToolbar editor={editor} />}
    >
      {error && !isNamingParts && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={isOutdated ? { label: 'Reload', onPress: onReload } : undefined}
        />
      )}
      <SelectionSummary editor={editor} />
      <PageGrid documentId={documentId} editor={editor} />
      <SplitSheet
        key={draft.parts.length}
        isVisible={isNamingParts && !isSuccess}
        documentId={documentId}
        documentName={layout.name}
        parts={draft.parts}
        onSubmit={(names) => update.mutateAsync(buildLayoutBody(layout, draft, names))}
        onClose={() => setIsNamingParts(false)}
      />
      <UnsavedChangesGuard hasUnsavedChanges={hasChanges && !isSuccess} />
    </Screen>
  );
}
