import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** A view whose `message` a screen reader announces when it appears or changes. */
export function AlertRegion({ message, ...props }: ViewProps & { message: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return <View accessible role="alert" aria-live="polite" {...props} />;
}
