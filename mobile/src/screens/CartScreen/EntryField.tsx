import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Shared/Chip';
import { FieldError } from '@/components/Shared/Field';
import { IconButton } from '@/components/Shared/IconButton';
import { ProductImage } from '@/components/Shared/ProductImage';
import { SearchField } from '@/components/Shared/SearchField';
import { MAX_ITEM_NAME_LENGTH } from '@/lib/constants/limits';

import { useStyles } from './styles';
import { useEntryField } from './useEntryField';

/** The manual add field, with the pantry items that its text may mean. */
export function EntryField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, errorMessage, matchingItems, changeText, submitEntry } = useEntryField();
  const addButton = text.trim() !== '' && (
    <IconButton
      variant="accent"
      icon="arrow-up"
      size={36}
      label={t('cart.add')}
      onPress={submitEntry}
    />
  );

  return (
    <>
      <SearchField
        icon="add"
        label={t('cart.entry.label')}
        placeholder={t('cart.entry.placeholder')}
        maxLength={MAX_ITEM_NAME_LENGTH}
        returnKeyType="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        value={text}
        trailing={addButton}
        onChangeText={changeText}
        onSubmitEditing={text === '' ? undefined : () => submitEntry()}
      />
      <FieldError message={errorMessage} />
      {matchingItems.length > 0 && (
        <View style={styles.matchingItems}>
          <ChipRow>
            {matchingItems.map((item) => (
              <Chip
                key={item.id}
                role="button"
                label={item.name}
                leading={
                  <ProductImage imageUrl={item.imageUrl} category={item.category} size={26} />
                }
                onPress={() => submitEntry(item)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  );
}
