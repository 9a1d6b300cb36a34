import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner } from '@/components/Shared/Banner';

/** Shows the form's `root` error: a failed save that belongs to no field. */
export function FormErrorBanner<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" title={message} /> : null;
}
