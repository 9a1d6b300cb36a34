import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import type { Option } from '@/components/Shared/OptionPicker';
import { Touchable } from '@/components/Shared/Touchable';
import { playHaptic } from '@/lib/haptics';
import { CHROME_MAX_FONT_SCALE } from '@/lib/theme';

import { useStyles } from './styles';

interface SegmentedProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  const styles = useStyles();

  function selectOption(option: Option<Value>): void {
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="control"
                color={isSelected ? 'text' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
