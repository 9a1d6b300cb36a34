import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { ErrorBanner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import type { IconName } from '@/components/Shared/Icon';
import { IconTile } from '@/components/Shared/IconTile';
import { Sheet, type SheetProps } from '@/components/Shared/Sheet';
import { Stack } from '@/components/Shared/Stack';
import { playHaptic } from '@/lib/haptics';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  tone?: 'danger' | 'warning' | 'accent';
  isBusy?: boolean;
  /** The failure of the last confirmation. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  tone = 'danger',
  isBusy,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { isOpen, onClose } = sheetProps;

  useEffect(() => {
    if (isOpen && tone !== 'accent') {
      playHaptic('warning');
    }
  }, [isOpen, tone]);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'destructive' : 'accent'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="neutral" onPress={onClose} />
    </>
  );

  return (
    <Sheet footer={footer} {...sheetProps}>
      <Stack align="center">
        <IconTile icon={icon} tone={tone} size={60} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Stack>
      {children}
    </Sheet>
  );
}
