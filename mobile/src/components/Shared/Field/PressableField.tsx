import { View } from 'react-native';

import { Touchable } from '@/components/Shared/Touchable';

import { FieldNotes, FieldValue, type FieldValueProps } from './FieldFrame';

/** A field that opens a sheet or a picker. */
export function PressableField({
  error,
  hint,
  onPress,
  ...props
}: FieldValueProps & { onPress: () => void }) {
  return (
    <View>
      <Touchable aria-label={`${props.label}: ${props.valueText}`} onPress={onPress}>
        <FieldValue {...props} />
      </Touchable>
      <FieldNotes error={error} hint={hint} />
    </View>
  );
}
