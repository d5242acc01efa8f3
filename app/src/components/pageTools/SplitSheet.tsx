import { MAX_NAME_LENGTH, nameSchema, type LayoutPage } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { AppText, Button, FormTextField, Notice, Sheet } from '../common';
import { LayoutThumbnail } from './LayoutThumbnail';

const THUMBNAIL_SIZE = 72;
const formSchema = z.object({ names: z.array(nameSchema) });

interface SplitSheetProps {
  isVisible: boolean;
  documentId: string;
  documentName: string;
  /** The names are initialized on mount, so remount the sheet when the parts change. */
  parts: LayoutPage[][];
  /** A rejection is shown in the sheet. */
  onSubmit(names: string[]): Promise<unknown>;
  onClose(): void;
}

function buildPartName(documentName: string, partIndex: number): string {
  if (partIndex === 0) return documentName;
  const suffix = ` (${partIndex + 1})`;
  return [...documentName].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

export function SplitSheet({
  isVisible,
  documentId,
  documentName,
  parts,
  onSubmit,
  onClose,
}: SplitSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { names: parts.map((_, partIndex) => buildPartName(documentName, partIndex)) },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, ({ names }) =>
    onSubmit(names),
  );

  return (
    <Sheet
      visible={isVisible}
      title="Name the papers"
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={`Split into ${parts.length} papers`}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
      onClose={onClose}
    >
      <AppText variant="small" color="textSecondary">
        Each keeps this paper's folder, lock and sensitive mark. Reminders stay with the first.
      </AppText>
      {parts.map((part, partIndex) => (
        <View key={partIndex} style={styles.row}>
          {part[0] && (
            <LayoutThumbnail documentId={documentId} page={part[0]} size={THUMBNAIL_SIZE} />
          )}
          <View style={styles.field}>
            <FormTextField
              control={form.control}
              name={`names.${partIndex}`}
              label={`Paper ${partIndex + 1} (${formatCount(part.length, 'page')})`}
              autoComplete="off"
              selectTextOnFocus
            />
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
}));
