import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { MAX_BILL_TEXT_LENGTH } from '@/lib/constants/limits';
import { createTextSchema } from '@/lib/forms/schemas';

const schema = z.object({ text: createTextSchema(MAX_BILL_TEXT_LENGTH) });

export function useBillTextController() {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { value: text, onChange: setText } = field;
  const [isExtracting, setIsExtracting] = useState(false);
  const hasText = text.trim() !== '';
  // Saving on Review Bill removes this screen from below it, which must not ask.
  const discardGuard = useDiscardGuard(useIsFocused() && hasText);

  async function pasteText(): Promise<void> {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText === '') {
      showSnackbar({ message: t('scan.text.emptyClipboard') });
    } else {
      setText(hasText ? `${text.trimEnd()}\n${clipboardText}` : clipboardText);
    }
  }

  return {
    text,
    hasText,
    errorMessage: fieldState.error?.message,
    isExtracting,
    discardGuard,
    setText,
    pasteText,
    startExtraction: form.handleSubmit(() => setIsExtracting(true)),
    finishExtraction: () => setIsExtracting(false),
  };
}
