import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { useStackNavigation } from '@/navigation/useStackNavigation';

interface ManualEntryButtonProps {
  tripId: string | undefined;
  onPress?: () => void;
}

/** Opens a blank Review Bill, which needs no connection. */
export function ManualEntryButton({ tripId, onPress }: ManualEntryButtonProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openBlankBill(): void {
    navigation.navigate('ReviewBill', { tripId });
    onPress?.();
  }

  return <Button variant="neutral" label={t('scan.bill.enterManually')} onPress={openBlankBill} />;
}
