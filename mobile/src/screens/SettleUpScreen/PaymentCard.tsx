import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { Button, type ButtonProps } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { IconButton } from '@/components/Shared/IconButton';
import { Inline, Stack } from '@/components/Shared/Stack';
import type { ResolvedPayment } from '@/lib/domain/payments';
import { formatMoney } from '@/lib/format/money';
import { describePayment } from '@/lib/format/payments';
import { MIN_TARGET_SIZE } from '@/lib/theme';

import type { SettleUpController } from './useSettleUpController';

export interface PaymentProps {
  payment: ResolvedPayment;
  controller: SettleUpController;
}

function PaymentSummary({ payment }: { payment: ResolvedPayment }) {
  return (
    <View accessible style={styles.flexible}>
      <AppText color="secondary">{describePayment(payment, 'planned')}</AppText>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(payment.amountPaise)}
      </AppText>
    </View>
  );
}

function MarkPaidButton({
  payment,
  controller,
  ...buttonProps
}: PaymentProps & Pick<ButtonProps, 'icon' | 'style'>) {
  const { t } = useTranslation();

  return (
    <Button
      size="pill"
      variant="neutral"
      label={t('settle.markPaid')}
      accessibilityLabel={`${t('settle.markPaid')}: ${describePayment(payment, 'planned')}`}
      onPress={() => controller.markPaid(payment)}
      {...buttonProps}
    />
  );
}

export function PaymentCard({ payment, controller }: PaymentProps) {
  const { t } = useTranslation();
  const { payer, payee, role } = payment;
  const openUpiSheet = () => controller.upiSheet.open(payment);

  return (
    <Card tone={role === 'payer' ? 'accent' : 'neutral'}>
      <Stack role="listitem">
        <Inline>
          <PaymentSummary payment={payment} />
          <PersonAvatar person={payer} />
          <Icon name="arrow-forward" size={16} color="secondary" />
          <PersonAvatar person={payee} />
        </Inline>
        <Inline style={styles.wrapping}>
          {role === 'payee' && (
            <IconButton
              icon="qr-code-outline"
              size={MIN_TARGET_SIZE}
              label={t('settle.upi.showQrCode', { name: payer.shortName })}
              onPress={openUpiSheet}
            />
          )}
          {role === 'payer' ? (
            <Button
              size="pill"
              icon="flash"
              label={t('settle.upi.pay')}
              accessibilityLabel={`${t('settle.upi.pay')}: ${payee.shortName}`}
              onPress={openUpiSheet}
              style={styles.action}
            />
          ) : (
            <Button
              size="pill"
              variant="neutral"
              icon="share-social-outline"
              label={t('settle.remind')}
              accessibilityLabel={`${t('settle.remind')}: ${payer.shortName}`}
              onPress={() => controller.shareReminder(payment)}
              style={styles.action}
            />
          )}
          <MarkPaidButton
            payment={payment}
            controller={controller}
            icon="checkmark"
            style={styles.action}
          />
        </Inline>
      </Stack>
    </Card>
  );
}

export function CompactPaymentCard({ payment, controller }: PaymentProps) {
  return (
    <Card>
      <Inline role="listitem" justify="flex-end" style={styles.wrapping}>
        <Inline gap="md" style={styles.flexible}>
          <PersonAvatar person={payment.payer} size={40} />
          <PaymentSummary payment={payment} />
        </Inline>
        <MarkPaidButton payment={payment} controller={controller} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
  wrapping: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '35%' },
});
