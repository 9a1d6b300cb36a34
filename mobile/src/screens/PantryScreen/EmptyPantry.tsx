import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Inline } from '@/components/Shared/Stack';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { useStyles } from './styles';

export function EmptyPantry() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      illustration="emptyPantry"
      title={t('pantry.emptyTitle')}
      hint={t('pantry.emptyHint')}
    >
      <Button
        icon="camera-outline"
        label={t('pantry.add.ScanBill.title')}
        onPress={() => navigation.navigate('ScanBill')}
      />
      <Inline justify="center" style={styles.wrappingRow}>
        <Button
          variant="neutral"
          size="pill"
          icon="barcode-outline"
          label={t('pantry.add.ScanBarcode.title')}
          onPress={() => navigation.navigate('ScanBarcode')}
        />
        <Button
          variant="neutral"
          size="pill"
          icon="add"
          label={t('pantry.add.AddItem.title')}
          onPress={() => navigation.navigate('AddItem')}
        />
      </Inline>
    </EmptyState>
  );
}
