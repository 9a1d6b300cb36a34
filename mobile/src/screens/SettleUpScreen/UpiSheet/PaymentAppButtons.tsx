import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Shared/Button';
import { FieldError } from '@/components/Shared/Field';
import { Inline } from '@/components/Shared/Stack';
import { useServices } from '@/context/ServicesContext';
import { buildUpiUrl, IOS_PAYMENT_APPS, UPI_BASE_URL, type UpiRequest } from '@/lib/domain/upi';
import { playHaptic } from '@/lib/haptics';

interface PaymentAppButtonsProps {
  request: UpiRequest;
  /** Runs when a payment app opens, or when the user returns from one that they opened. */
  onPaymentAttempted: () => void;
}

export function PaymentAppButtons({ request, onPaymentAttempted }: PaymentAppButtonsProps) {
  const { t } = useTranslation();
  const { openPaymentApp } = useServices();
  const { mutate: openApp, isError } = useMutation({
    mutationFn: (baseUrl: string) => openPaymentApp(buildUpiUrl(request, baseUrl)),
    onSuccess: onPaymentAttempted,
    onError: () => playHaptic('error'),
  });

  const handleFocusChange = useEffectEvent((isFocused: boolean) => {
    if (isFocused) {
      onPaymentAttempted();
    }
  });
  useEffect(() => focusManager.subscribe((isFocused) => handleFocusChange(isFocused)), []);

  return (
    <>
      {isError && <FieldError message={t('settle.upi.noApp')} />}
      {Platform.OS === 'ios' && (
        <Inline style={styles.apps}>
          {IOS_PAYMENT_APPS.map(({ name, baseUrl }) => (
            <Button
              key={name}
              size="pill"
              variant="neutral"
              label={name}
              onPress={() => openApp(baseUrl)}
              style={styles.app}
            />
          ))}
        </Inline>
      )}
      <Button
        icon="open-outline"
        label={t('settle.upi.openApp')}
        onPress={() => openApp(UPI_BASE_URL)}
      />
    </>
  );
}

const styles = StyleSheet.create({ apps: { flexWrap: 'wrap' }, app: { flexGrow: 1 } });
