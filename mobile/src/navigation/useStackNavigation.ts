import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from './types';

/** The root stack's navigation. In a tab screen, only `navigate` and `goBack` reach the stack. */
export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
