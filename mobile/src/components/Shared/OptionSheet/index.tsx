import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Shared/Icon';
import type { Option } from '@/components/Shared/OptionPicker';
import { Row } from '@/components/Shared/Row';
import { Sheet } from '@/components/Shared/Sheet';
import { Touchable } from '@/components/Shared/Touchable';
import { playHaptic } from '@/lib/haptics';

interface OptionSheetProps<Value extends string> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  options: (Option<Value> & { description?: string; leading?: ReactNode })[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Chooses one of several options that have an image or a description, such as people. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(newValue: Value): void {
    playHaptic('selection');
    sheetProps.onClose();
    onChange(newValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
          >
            <Row
              isFlush
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              trailing={
                option.value === value && (
                  <Icon name="checkmark-circle" size={24} color="accentText" />
                )
              }
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
