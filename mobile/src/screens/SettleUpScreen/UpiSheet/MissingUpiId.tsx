import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';

import type { PaymentProps } from '../PaymentCard';

export function MissingUpiId({ payment, controller }: PaymentProps) {
  const { t } = useTranslation();
  const { shortName: name, isCurrentUser } = payment.payee;
  const subject = isCurrentUser ? 'own' : 'other';

  return (
    <>
      <Banner
        tone="accent"
        icon="at-outline"
        title={t(`settle.missingUpiId.${subject}.title`, { name })}
        message={t(`settle.missingUpiId.${subject}.message`)}
      />
      <Button
        icon={isCurrentUser ? 'add' : 'share-social-outline'}
        label={t(`settle.missingUpiId.${subject}.action`)}
        onPress={
          isCurrentUser ? controller.openSettings : () => controller.shareUpiIdRequest(payment)
        }
      />
    </>
  );
}
