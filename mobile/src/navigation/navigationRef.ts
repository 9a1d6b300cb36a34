import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from './types';

/** Navigates from outside a screen: on a notification or an incoming share. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
