import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Shared/Button';
import { Sheet } from '@/components/Shared/Sheet';
import { Touchable } from '@/components/Shared/Touchable';
import { useSheet } from '@/lib/hooks/useSheet';
import { useTheme } from '@/lib/theme';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface OptionPickerProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the closed picker looks like. */
  children: ReactNode;
}

/** Opens the platform's picker when `children` is pressed: a wheel on iOS, a dialog on Android. */
export function OptionPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useSheet();
  const isWheel = Platform.OS === 'ios';
  const picker = (
    <Picker
      // The Android picker ignores aria-label.
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(newValue) => onChange(newValue)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.overlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        <View aria-hidden>{children}</View>
        {picker}
      </View>
    );
  }

  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Touchable aria-label={`${label}: ${selectedOption?.label}`} onPress={sheet.open}>
        {children}
      </Touchable>
      <Sheet
        title={label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button label={t('common.done')} onPress={sheet.close} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.001 },
});
