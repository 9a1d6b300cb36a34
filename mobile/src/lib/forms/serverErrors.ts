import has from 'lodash/has';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorBody, getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/lib/haptics';

/** Shows a 422's messages on the form's fields of the same name, and any other failure on `root`. */
export function showServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  playHaptic('error');
  const fieldErrors = Object.entries(getErrorBody(error)?.fields ?? {}).filter(([path]) =>
    has(form.getValues(), path),
  );
  for (const [path, messages] of fieldErrors) {
    form.setError(path as Path<Values>, { message: messages.join(' ') });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}
