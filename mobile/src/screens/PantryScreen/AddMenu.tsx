import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Footnote } from '@/components/Shared/Footnote';
import { Icon } from '@/components/Shared/Icon';
import { IconButton } from '@/components/Shared/IconButton';
import { Sheet } from '@/components/Shared/Sheet';
import { Touchable } from '@/components/Shared/Touchable';
import { useSheet } from '@/lib/hooks/useSheet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { useStyles } from './styles';

const ICON_BY_ROUTE = {
  ScanBill: 'camera-outline',
  ScanBarcode: 'barcode-outline',
  AddItem: 'create-outline',
} as const;

type AddRoute = keyof typeof ICON_BY_ROUTE;

interface AddOptionProps {
  route: AddRoute;
  isPrimary?: boolean;
  onPress: (route: AddRoute) => void;
}

function AddOption({ route, isPrimary = false, onPress }: AddOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleColor = isPrimary ? 'onAccent' : 'text';
  const hintColor = isPrimary ? 'onAccent' : 'secondary';

  return (
    <Touchable
      onPress={() => onPress(route)}
      style={[styles.addOption, isPrimary && styles.primaryAddOption]}
    >
      <View style={[styles.addOptionIcon, isPrimary && styles.primaryAddOptionIcon]}>
        <Icon name={ICON_BY_ROUTE[route]} size={22} color={titleColor} />
      </View>
      <View style={styles.addOptionText}>
        <AppText variant="title" color={titleColor}>
          {t(`pantry.add.${route}.title`)}
        </AppText>
        <AppText variant="detail" color={hintColor}>
          {t(`pantry.add.${route}.hint`)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={hintColor} />
    </Touchable>
  );
}

/** The header's "+" and the sheet that it opens. */
export function AddMenu() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sheet = useSheet();

  function openRoute(route: AddRoute): void {
    sheet.close();
    navigation.navigate(route);
  }

  return (
    <>
      <IconButton variant="accent" icon="add" label={t('pantry.add.title')} onPress={sheet.open} />
      <Sheet title={t('pantry.add.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <AddOption isPrimary route="ScanBill" onPress={openRoute} />
        <AddOption route="ScanBarcode" onPress={openRoute} />
        <AddOption route="AddItem" onPress={openRoute} />
        <Footnote icon="share-social-outline" text={t('pantry.add.shareHint')} />
      </Sheet>
    </>
  );
}
