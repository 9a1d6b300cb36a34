import { Touchable } from '@/components/Shared/Touchable';

import { FieldValue, type FieldValueProps } from './FieldFrame';

/** A field that opens a sheet or a picker. */
export function PressableField({ onPress, ...props }: FieldValueProps & { onPress: () => void }) {
  return (
    <Touchable
      aria-label={`${props.label}: ${props.valueText}`}
      accessibilityHint={props.error}
      onPress={onPress}
    >
      <FieldValue {...props} />
    </Touchable>
  );
}
