import { formatDefaultName } from '@drawerful/contract';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { useMember } from '../../context/AuthContext';
import { useScanStack } from '../../context/ScanStackContext';
import { useCanFile } from '../../hooks/useCanFile';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { Destination, DraftForm } from '../../hooks/useDraftSubmission';
import { useDraftSuggestion } from '../../hooks/useDraftSuggestion';
import { useLayout } from '../../hooks/useLayout';
import { useModalSafeLayout } from '../../hooks/useModalSafeLayout';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Draft } from '../../services/scan/draft';
import { AppText, Button, Card } from '../common';
import { FilingFields } from '../filing/FilingFields';
import { describeFiles } from '../uploads/describeFiles';
import { DiscardDialog } from '../uploads/DiscardDialog';
import { DraftAssigneeField } from './DraftAssigneeField';
import { DraftDateFields } from './DraftDateFields';
import { DraftThumbnail } from './DraftThumbnail';

interface ReviewCardProps {
  draft: Draft;
  documentNumber: number;
  /** False for a lone card, which the screen's action bar submits. */
  hasSubmitButtons: boolean;
  shouldRequestSuggestion: boolean;
  formRef: Ref<DraftForm>;
  onSubmit(destination: Destination): void;
}

export function ReviewCard({
  draft,
  documentNumber,
  hasSubmitButtons,
  shouldRequestSuggestion,
  formRef,
  onSubmit,
}: ReviewCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const stack = useScanStack();
  const { timeZone } = useMember();
  const isWide = useModalSafeLayout(useLayout().isWide);
  const canFile = useCanFile();
  const form = useDraftForm(draft);
  const suggestion = useDraftSuggestion(draft, form, shouldRequestSuggestion);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const title = `Document ${documentNumber}`;

  useImperativeHandle(formRef, () => form, [form]);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      {isWide && <DraftThumbnail draft={draft} documentNumber={documentNumber} isLarge />}
      <View style={styles.form}>
        <View style={styles.header}>
          {!isWide && <DraftThumbnail draft={draft} documentNumber={documentNumber} />}
          <View style={styles.title}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="small" color="textSecondary">
              {describeFiles(draft.files)}
            </AppText>
          </View>
          <Button
            compact
            variant="dangerText"
            label="Discard"
            onPress={() => setIsDiscardVisible(true)}
          />
        </View>
        <FormProvider {...form}>
          <FilingFields
            suggestion={suggestion}
            placeholder={formatDefaultName(new Date(draft.capturedAt), timeZone)}
          />
        </FormProvider>
        <DraftDateFields control={form.control} />
        <DraftAssigneeField control={form.control} />
        {hasSubmitButtons && (
          <View style={styles.actions}>
            <Button
              compact
              variant="outline"
              label="Send to Filing Basket"
              style={styles.action}
              onPress={() => onSubmit('basket')}
            />
            {canFile && (
              <Button
                compact
                variant="secondary"
                label="File now"
                style={styles.action}
                onPress={() => onSubmit('folder')}
              />
            )}
          </View>
        )}
      </View>
      <DiscardDialog
        isVisible={isDiscardVisible}
        title="Discard this document?"
        onDiscard={() => stack.discardDraft(draft.id)}
        onClose={() => setIsDiscardVisible(false)}
      />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  form: { flex: 1, gap: spacing.ms },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
}));
