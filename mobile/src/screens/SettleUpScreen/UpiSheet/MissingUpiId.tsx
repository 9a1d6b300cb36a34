import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import type { Person } from '@/lib/domain/people';

interface MissingUpiIdProps {
  payee: Person;
  onAdd: () => void;
  onRequest: () => void;
}

export function MissingUpiId({ payee, onAdd, onRequest }: MissingUpiIdProps) {
  const { t } = useTranslation();
  const { shortName: name, isCurrentUser } = payee;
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
        onPress={isCurrentUser ? onAdd : onRequest}
      />
    </>
  );
}
