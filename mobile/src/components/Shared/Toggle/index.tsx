import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Shared/Icon';
import { Touchable } from '@/components/Shared/Touchable';
import { playHaptic } from '@/lib/haptics';

import { useStyles } from './styles';

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

function ToggleTarget({
  role,
  label,
  isChecked,
  onChange,
  isDisabled = false,
  children,
}: ToggleProps & { role: 'checkbox' | 'switch'; children: ReactNode }) {
  const styles = useStyles();

  function handlePress(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {children}
    </Touchable>
  );
}

export function Checkbox(props: ToggleProps) {
  const styles = useStyles();

  return (
    <ToggleTarget role="checkbox" {...props}>
      <View style={[styles.box, props.isChecked && styles.checkedBox]}>
        {props.isChecked && <Icon name="checkmark" size={18} color="onAccent" />}
      </View>
    </ToggleTarget>
  );
}

export function Switch(props: ToggleProps) {
  const styles = useStyles();
  const thumbOffset = props.isChecked ? 20 : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: 150 }) }],
  }));

  return (
    <ToggleTarget role="switch" {...props}>
      <View style={[styles.track, props.isChecked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ToggleTarget>
  );
}
