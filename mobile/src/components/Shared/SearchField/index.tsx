import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@/components/Shared/AppTextInput';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { IconButton } from '@/components/Shared/IconButton';

import { useStyles } from './styles';

interface SearchFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  /** Replaces the clear button. */
  trailing?: ReactNode;
}

export function SearchField({
  label,
  icon = 'search-outline',
  trailing,
  ...props
}: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name={icon} color="secondary" />
      <AppTextInput
        aria-label={label}
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...props}
      />
      {trailing ?? clearButton}
    </View>
  );
}
