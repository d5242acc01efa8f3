import { nameBodySchema } from '@drawerful/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface NameSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  label?: string;
  placeholder?: string;
  hint?: string;
  initialName?: string;
  submitLabel: string;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameSheet({
  visible,
  title,
  label = 'Name',
  placeholder,
  hint,
  initialName = '',
  submitLabel,
  children,
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(nameBodySchema),
    defaultValues: { name: initialName },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ name }) => {
      await onSubmit(name);
      onClose();
    },
    { name_taken: 'name' },
  );

  // Only opening resets the form: a refetch that changes `initialName` must not erase the input.
  const wasVisibleRef = useRef(visible);
  useEffect(() => {
    if (visible && !wasVisibleRef.current) form.reset({ name: initialName });
    wasVisibleRef.current = visible;
  }, [form, initialName, visible]);

  return (
    <Sheet
      visible={visible}
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />}
      onOpened={() => form.setFocus('name')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        placeholder={placeholder}
        hint={hint}
        autoComplete="off"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {children}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
