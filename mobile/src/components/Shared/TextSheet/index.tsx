import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Shared/Button';
import { FormTextField } from '@/components/Shared/Field';
import { Sheet } from '@/components/Shared/Sheet';
import type { SheetState } from '@/lib/hooks/useSheet';

interface TextSheetProps extends Pick<
  TextInputProps,
  'autoCapitalize' | 'inputMode' | 'placeholder'
> {
  sheet: SheetState;
  title: string;
  label: string;
  hint?: string;
  savedText: string;
  schema: z.ZodType<string, string>;
  onSave: (text: string) => Promise<unknown>;
  /** Shown below the field. */
  children?: ReactNode;
}

/** Edits one saved text. Closing it keeps what was typed, for when it is opened again. */
export function TextSheet({
  sheet,
  title,
  savedText,
  schema,
  onSave,
  children,
  ...fieldProps
}: TextSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    values: { text: savedText },
  });

  const saveText = handleSubmit(async ({ text }) => {
    try {
      await onSave(text);
      sheet.close();
    } catch (error) {
      setError('text', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      title={title}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      footer={
        <Button label={t('common.save')} isBusy={formState.isSubmitting} onPress={saveText} />
      }
    >
      <FormTextField
        control={control}
        name="text"
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveText}
        {...fieldProps}
      />
      {children}
    </Sheet>
  );
}
