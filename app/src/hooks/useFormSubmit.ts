import type { ErrorCode } from '@drawerful/contract';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../api/errors';

interface FormSubmit {
  /** Validates and submits the form. Does nothing while a submission is in progress. */
  submitForm(): void;
  isSubmitting: boolean;
  /** The message of the last rejection, unless `fieldsByErrorCode` assigned it to a field. */
  errorMessage: string | undefined;
}

export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Input>>> = {},
): FormSubmit {
  const { errors, isSubmitting } = form.formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
      form.setError(
        fieldName ?? 'root',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
