import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/services/api-error';
import { getErrorMessage } from './error-message';
import { showErrorToast } from './toast';

/** Shows a failed submission as a toast, and beside each form field that the server named. */
export function showSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  showErrorToast(error);
  if (!(error instanceof ApiError)) return;
  for (const fieldName of error.fieldNames.filter((name) => name in form.getValues())) {
    form.setError(fieldName as Path<Values>, { message: getErrorMessage(error) });
  }
}
