import type { DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { useAccessCheck } from '../../hooks/useAccessCheck';
import { hasReadableFirstPage, useBasketSuggestion } from '../../hooks/useBasketSuggestion';
import { useCabinet } from '../../hooks/useCabinet';
import { useCanFile } from '../../hooks/useCanFile';
import { useHasSensitiveAccess } from '../../hooks/useHasSensitiveAccess';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { pickChangedFields } from '../../utils/changedFields';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Button, Card } from '../common';
import { FilingFields } from '../filing/FilingFields';
import { FOLDER_REQUIRED_MESSAGE, type FilingValues } from '../filing/filingForm';
import { ConsentPrompt } from '../suggestions/ConsentPrompt';
import { FoundDates } from './FoundDates';
import { useFilingForm } from './useFilingForm';

interface FilingCardProps {
  document: DocumentDetail;
  onFiled(): void;
}

export function FilingCard({ document, onFiled }: FilingCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { data: cabinet } = useCabinet();
  const { mutate: updateDocument, isPending } = useUpdateDocument();
  const canFile = useCanFile();
  const hasSensitiveAccess = useHasSensitiveAccess();
  const checkAccess = useAccessCheck(document.id);
  const form = useFilingForm(document);
  const suggestion = useBasketSuggestion(document, form);
  const [name, sensitive] = form.watch(['name', 'sensitive']);
  const hasEdits = name !== document.name || sensitive !== document.sensitive;

  function saveValues(
    values: FilingValues,
    onSuccess: (savedDocument: DocumentDetail) => void,
  ): void {
    updateDocument(
      { documentId: document.id, changes: pickChangedFields(values, document) },
      {
        onSuccess(savedDocument) {
          // The sensitive mark can hide the document from the member who set it.
          if (savedDocument.sensitive) checkAccess();
          onSuccess(savedDocument);
        },
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  const fileDocument = form.handleSubmit((values) => {
    const folder = cabinet?.folders.find(({ id }) => id === values.folderId);
    if (!folder) return form.setError('folderId', { message: FOLDER_REQUIRED_MESSAGE });
    saveValues(values, () => {
      showSuccessToast(`Filed in ${folder.name}`);
      onFiled();
    });
  });

  const saveInBasket = form.handleSubmit((values) => {
    saveValues({ ...values, folderId: null }, (savedDocument) => {
      // The server trims the name and replaces a blank one.
      form.setValue('name', savedDocument.name);
      showSuccessToast('Saved');
    });
  });

  return (
    <Card style={styles.card}>
      <FormProvider {...form}>
        <FilingFields
          suggestion={suggestion}
          isSensitiveLocked={document.sensitive && !hasSensitiveAccess}
        />
      </FormProvider>
      {canFile && <Button label="File" loading={isPending} onPress={() => void fileDocument()} />}
      {hasEdits && (
        <Button
          label={canFile ? 'Save without filing' : 'Save'}
          variant={canFile ? 'text' : 'primary'}
          disabled={isPending}
          onPress={() => void saveInBasket()}
        />
      )}
      {hasReadableFirstPage(document) && <ConsentPrompt />}
      {/* Last, so that chips that load late do not move the File button. */}
      <FoundDates document={document} />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
}));
